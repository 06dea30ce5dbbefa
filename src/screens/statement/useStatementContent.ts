import { useTranslation } from "react-i18next";

import {
  buildStatement,
  type StatementLine,
} from "../../domain/billing/statement";
import type { Student } from "../../domain/records/types";
import type { PrintDocument } from "../../domain/reports/html";
import { getFullName } from "../../domain/students/studentQueries";
import { useMoneyLabels } from "../../hooks/useMoneyLabels";
import type { Period } from "../../hooks/usePeriod";
import { useRecords } from "../../hooks/useRecords";
import { useLocale } from "../../provider/LocaleProvider";
import { useMoney } from "../../provider/WorkspaceProvider";

interface StatementRow {
  id: string;
  date: string;
  description: string;
  amount: number;
}

/** Words a student's statement for `period`. The preview, the page and the message share its rows. */
export function useStatementContent(student: Student, period: Period) {
  const { t } = useTranslation();
  const records = useRecords();
  const { formatDate } = useLocale();
  const { formatAmount } = useMoney();
  const { formatBalance } = useMoneyLabels();
  const { tutorName, paymentInstructions } = records.settings;
  const { openingBalance, lines, closingBalance } = buildStatement(
    records,
    student,
    period.range,
  );

  function describeLine(line: StatementLine): string {
    if (line.kind === "adjustment") return line.label;
    if (line.kind === "payment")
      return t("statement.payment", { method: t(`method.${line.method}`) });
    if (line.status === "attended")
      return t("statement.session", { minutes: line.durationMin });
    return `${t("session.fee")} (${t(`status.${line.status}`)})`;
  }

  const rows: StatementRow[] = [
    {
      id: "opening",
      date: period.range.start,
      description: t("statement.opening"),
      amount: openingBalance,
    },
    ...lines.map((line) => ({
      id: `line-${line.id}`,
      date: line.date,
      description: describeLine(line),
      amount: line.amount,
    })),
  ];
  const title = t("statement.heading", { name: getFullName(student) });
  const closingText = formatBalance(closingBalance);
  const introLines = tutorName
    ? [t("statement.from", { name: tutorName })]
    : [];
  const closingLines = paymentInstructions
    ? [`${t("settings.paymentInstructions")}: ${paymentInstructions}`]
    : [];

  const toDocument = (): PrintDocument => ({
    title,
    introLines,
    tables: [
      {
        title: period.label,
        headers: [
          t("field.date"),
          t("statement.description"),
          t("field.amount"),
        ],
        rows: rows.map(({ date, description, amount }) => [
          { type: "date", value: date },
          description,
          { type: "amount", value: amount },
        ]),
        totalRow: [
          { type: "date", value: period.range.end },
          t("statement.closing"),
          closingText,
        ],
      },
    ],
    closingLines,
  });

  const toPlainText = () =>
    [
      [title, period.label, ...introLines],
      rows.map(
        ({ date, description, amount }) =>
          `${formatDate(date)} · ${description}: ${formatAmount(amount)}`,
      ),
      [`${t("statement.closing")}: ${closingText}`, ...closingLines],
    ]
      .map((paragraph) => paragraph.join("\n"))
      .join("\n\n");

  return {
    title,
    rows,
    closingBalance,
    closingText,
    introLines,
    closingLines,
    toDocument,
    toPlainText,
  };
}
