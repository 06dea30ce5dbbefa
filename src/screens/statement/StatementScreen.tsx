import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { Screen } from "../../components/layout/Screen";
import { ListRow } from "../../components/lists/ListRow";
import { RecordList } from "../../components/lists/RecordList";
import { PeriodPicker } from "../../components/periods/PeriodPicker";
import { getBalanceColor } from "../../components/students/balanceColor";
import { AppText } from "../../components/typography/AppText";
import { SectionTitle } from "../../components/typography/SectionTitle";
import { getBillingContact } from "../../domain/messaging/recipients";
import { getStudent } from "../../domain/records/records";
import { useAction } from "../../hooks/useAction";
import type { ScreenProps } from "../../hooks/useAppNavigation";
import { useMessaging } from "../../hooks/useMessaging";
import { REPORT_PERIOD_KINDS, usePeriod } from "../../hooks/usePeriod";
import { usePrinting } from "../../hooks/usePrinting";
import { useInitialRecords } from "../../hooks/useRecords";
import { useLocale } from "../../provider/LocaleProvider";
import { useMoney } from "../../provider/WorkspaceProvider";
import { useStatementContent } from "./useStatementContent";

function Paragraphs({ lines }: { lines: readonly string[] }) {
  return lines.map((line) => (
    <AppText key={line} variant="secondary">
      {line}
    </AppText>
  ));
}

export function StatementScreen({ route }: ScreenProps<"Statement">) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { formatAmount } = useMoney();
  const { composeEmail, composeSms } = useMessaging();
  const { printDocument, sharePdf } = usePrinting();
  const runPrintAction = useAction("print");
  const runExportAction = useAction("export");
  const runMessageAction = useAction("message");
  const student = getStudent(useInitialRecords(), route.params.studentId);
  const period = usePeriod("month");
  const content = useStatementContent(student, period);
  const { emails, phoneNumbers } = getBillingContact(student);

  const shareStatement = () =>
    sharePdf(
      content.toDocument(),
      `statement-${period.range.start}-${period.range.end}.pdf`,
    );
  const printStatement = () => printDocument(content.toDocument());
  const emailStatement = () =>
    composeEmail(emails, {
      subject: `${content.title}, ${period.label}`,
      body: content.toPlainText(),
    });
  const textStatement = () => composeSms(phoneNumbers, content.toPlainText());

  const footer = period.isValid && (
    <ButtonRow>
      <Button
        grow
        icon="email-outline"
        label={t("messaging.email")}
        onPress={() => runMessageAction(emailStatement)}
      />
      <Button
        grow
        icon="message-text-outline"
        label={t("messaging.sms")}
        onPress={() => runMessageAction(textStatement)}
      />
      <Button
        grow
        icon="printer-outline"
        label={t("common.print")}
        onPress={() => runPrintAction(printStatement)}
      />
      <Button
        grow
        variant="primary"
        label={t("statement.sharePdf")}
        onPress={() => runExportAction(shareStatement)}
      />
    </ButtonRow>
  );

  const closingSection = (
    <View className="gap-3">
      <ListRow
        isFirst={false}
        title={t("statement.closing")}
        subtitle={formatDate(period.range.end)}
        value={content.closingText}
        valueColor={getBalanceColor(content.closingBalance)}
      />
      <Paragraphs lines={content.closingLines} />
    </View>
  );

  return (
    <Screen title={t("statement.title")} footer={footer}>
      <RecordList
        data={period.isValid ? content.rows : []}
        ListHeaderComponent={
          <View className="gap-2 pb-2 pt-1">
            <PeriodPicker period={period} kinds={REPORT_PERIOD_KINDS} />
            <View>
              <SectionTitle>{content.title}</SectionTitle>
              <Paragraphs lines={content.introLines} />
            </View>
          </View>
        }
        ListFooterComponent={period.isValid ? closingSection : null}
        renderItem={({ item, index }) => (
          <ListRow
            title={item.description}
            subtitle={formatDate(item.date)}
            value={formatAmount(item.amount)}
            isFirst={index === 0}
            isLast={false}
          />
        )}
      />
    </Screen>
  );
}
