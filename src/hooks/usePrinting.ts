import { useTranslation } from "react-i18next";

import { type PrintDocument, renderHtml } from "../domain/reports/html";
import type { ReportCell } from "../domain/reports/reportTable";
import { useLocale } from "../provider/LocaleProvider";
import { useServices } from "../provider/servicesContext";
import { useMoney } from "../provider/WorkspaceProvider";

export function usePrinting() {
  const { t, i18n } = useTranslation();
  const { printer } = useServices();
  const { formatDate, formatTime } = useLocale();
  const { formatAmount } = useMoney();

  function formatCell(cell: ReportCell): string {
    if (typeof cell === "string") return cell;
    switch (cell.type) {
      case "date":
        return formatDate(cell.value);
      case "time":
        return formatTime(cell.value);
      case "minutes":
        return t("session.minutes", { minutes: cell.value });
      case "amount":
        return formatAmount(cell.value);
    }
  }

  const toHtml = (content: PrintDocument) =>
    renderHtml(content, i18n.language, formatCell);
  return {
    printDocument: (content: PrintDocument) =>
      printer.printHtml(toHtml(content)),
    sharePdf: (content: PrintDocument, fileName: string) =>
      printer.sharePdf(toHtml(content), fileName),
  };
}
