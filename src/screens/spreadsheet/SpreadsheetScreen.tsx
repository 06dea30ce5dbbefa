import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { shareBytes } from "../../actions/sharing";
import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { CheckboxRow } from "../../components/buttons/CheckboxRow";
import { FieldFrame } from "../../components/inputs/FieldFrame";
import { StudentSelect } from "../../components/inputs/StudentSelect";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { PeriodPicker } from "../../components/periods/PeriodPicker";
import { AppText } from "../../components/typography/AppText";
import { InlineMessage } from "../../components/typography/InlineMessage";
import { sumAmounts } from "../../domain/money/arithmetic";
import { listInRange } from "../../domain/records/datedIndex";
import { encodeCsv } from "../../domain/reports/csv";
import type { ReportTable } from "../../domain/reports/reportTable";
import {
  buildPaymentTable,
  buildScheduleTable,
} from "../../domain/reports/spreadsheet";
import { getFullName } from "../../domain/students/studentQueries";
import { useAction } from "../../hooks/useAction";
import { REPORT_PERIOD_KINDS, usePeriod } from "../../hooks/usePeriod";
import { usePrinting } from "../../hooks/usePrinting";
import { useRecords } from "../../hooks/useRecords";
import { useLocale } from "../../provider/LocaleProvider";
import { useServices } from "../../provider/servicesContext";
import { useMoney } from "../../provider/WorkspaceProvider";

interface TableCardProps {
  title: string;
  summary: string;
  isIncluded: boolean;
  onToggle: (isIncluded: boolean) => void;
  children: ReactNode;
}

function TableCard({
  title,
  summary,
  isIncluded,
  onToggle,
  children,
}: TableCardProps) {
  return (
    <Card role="group" aria-label={title} className="gap-1">
      <CheckboxRow label={title} isChecked={isIncluded} onChange={onToggle} />
      {isIncluded && (
        <>
          {children}
          <AppText
            variant="label"
            align="center"
            aria-live="polite"
            className="py-1"
          >
            {summary}
          </AppText>
        </>
      )}
    </Card>
  );
}

export function SpreadsheetScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const records = useRecords();
  const { formatDate } = useLocale();
  const { currency, region, formatAmount } = useMoney();
  const { printDocument } = usePrinting();
  const runExportAction = useAction("export");
  const runPrintAction = useAction("print");
  const week = usePeriod("week");
  const period = usePeriod("month");
  const [includesSchedule, setIncludesSchedule] = useState(true);
  const [includesPayments, setIncludesPayments] = useState(true);
  const [studentId, setStudentId] = useState("");

  const sessions = listInRange(records.sessions, week.range, studentId);
  const payments = listInRange(records.payments, period.range, studentId);
  const isReady = includesPayments ? period.isValid : includesSchedule;

  function buildTables(): ReportTable[] {
    const scheduleTable = buildScheduleTable(records, sessions, {
      title: `${t("spreadsheet.schedule")}: ${week.label}`,
      getWeekday: (date) => formatDate(date, "longWeekday"),
      statuses: t("status", { returnObjects: true }),
    });
    const paymentTable = buildPaymentTable(records, payments, {
      title: `${t("tabs.Payments")}: ${period.label}`,
      total: t("common.total"),
      methods: t("method", { returnObjects: true }),
    });
    return [
      ...(includesSchedule ? [scheduleTable] : []),
      ...(includesPayments ? [paymentTable] : []),
    ];
  }

  async function shareSpreadsheet() {
    const { start, end } = includesPayments ? period.range : week.range;
    await shareBytes(services, encodeCsv(buildTables(), currency, region), {
      name: `chalktally-${start}-${end}.csv`,
      mimeType: "text/csv",
    });
  }

  async function printSpreadsheet() {
    const student = records.students.get(studentId);
    const scopeLine = student ? getFullName(student) : t("field.allStudents");
    const { tutorName } = records.settings;
    await printDocument({
      title: t("spreadsheet.printTitle"),
      introLines: tutorName ? [tutorName, scopeLine] : [scopeLine],
      tables: buildTables(),
      closingLines: [],
    });
  }

  const footer = (
    <ButtonRow>
      <Button
        grow
        icon="printer-outline"
        label={t("common.print")}
        disabled={!isReady}
        onPress={() => runPrintAction(printSpreadsheet)}
      />
      <Button
        grow
        variant="primary"
        icon="share-variant-outline"
        label={t("common.share")}
        disabled={!isReady}
        onPress={() => runExportAction(shareSpreadsheet)}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t("spreadsheet.title")} footer={footer}>
      <ScrollContent>
        <FieldFrame label={t("field.student")}>
          <StudentSelect
            allowsAll
            includesInactive
            value={studentId}
            onChange={setStudentId}
          />
        </FieldFrame>
        <TableCard
          title={t("spreadsheet.schedule")}
          summary={t("count.sessions", { count: sessions.length })}
          isIncluded={includesSchedule}
          onToggle={setIncludesSchedule}
        >
          <PeriodPicker period={week} />
        </TableCard>
        <TableCard
          title={t("tabs.Payments")}
          summary={`${t("count.payments", { count: payments.length })} · ${formatAmount(sumAmounts(payments))}`}
          isIncluded={includesPayments}
          onToggle={setIncludesPayments}
        >
          <PeriodPicker period={period} kinds={REPORT_PERIOD_KINDS} />
        </TableCard>
        <InlineMessage>
          {t(
            includesSchedule || includesPayments
              ? "spreadsheet.explanation"
              : "spreadsheet.nothingSelected",
          )}
        </InlineMessage>
      </ScrollContent>
    </Screen>
  );
}
