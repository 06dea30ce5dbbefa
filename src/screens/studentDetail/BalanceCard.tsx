import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { Card } from "../../components/layout/Card";
import { getBalanceColor } from "../../components/students/balanceColor";
import { AppText } from "../../components/typography/AppText";
import { countPrepaidSessions, getBalance } from "../../domain/billing/balance";
import type { Student } from "../../domain/records/types";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useRecords } from "../../hooks/useRecords";
import { useNow } from "../../provider/ClockProvider";
import { useMoney } from "../../provider/WorkspaceProvider";
import { usePaymentReminder } from "./usePaymentReminder";

function getHeadingKey(balance: number) {
  if (balance === 0) return "balance.heading";
  return balance > 0 ? "balance.dueHeading" : "balance.creditHeading";
}

export function BalanceCard({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = useRecords();
  const { formatAmount } = useMoney();
  const balance = getBalance(records, student);
  const prepaidCount = countPrepaidSessions(records, student, useNow());
  const composeReminder = usePaymentReminder(student, balance);

  return (
    <Card
      role="group"
      aria-label={t("balance.heading")}
      className="flex-row flex-wrap items-center gap-2"
    >
      <View className="max-w-full grow-[20]">
        <AppText variant="secondary">{t(getHeadingKey(balance))}</AppText>
        <AppText variant="display" color={getBalanceColor(balance)}>
          {balance === 0
            ? t("balance.paidUp")
            : formatAmount(Math.abs(balance))}
        </AppText>
        {prepaidCount > 0 && (
          <AppText variant="secondary">
            {t("balance.prepaid", { count: prepaidCount })}
          </AppText>
        )}
      </View>
      <View className="max-w-full grow">
        <ButtonRow>
          {balance > 0 && (
            <Button
              grow
              label={t("reminder.action")}
              onPress={composeReminder}
            />
          )}
          <Button
            grow
            variant="primary"
            label={t("payments.add")}
            onPress={() =>
              navigation.navigate("PaymentEdit", { studentId: student.id })
            }
          />
        </ButtonRow>
      </View>
    </Card>
  );
}
