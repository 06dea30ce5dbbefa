import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CheckboxIcon } from "../../components/buttons/CheckboxRow";
import { Touchable } from "../../components/buttons/Touchable";
import { Avatar } from "../../components/students/Avatar";
import { getBalanceColor } from "../../components/students/balanceColor";
import { AppText } from "../../components/typography/AppText";
import { getBalance } from "../../domain/billing/balance";
import { getRateOnDate } from "../../domain/billing/rates";
import type { Student } from "../../domain/records/types";
import { listUpcomingSessions } from "../../domain/schedule/sessionQueries";
import { getFullName } from "../../domain/students/studentQueries";
import { useDateLabels } from "../../hooks/useDateLabels";
import { useMoneyLabels } from "../../hooks/useMoneyLabels";
import { useRecords } from "../../hooks/useRecords";
import { useNow } from "../../provider/ClockProvider";
import { useLocale } from "../../provider/LocaleProvider";
import { useMoney } from "../../provider/WorkspaceProvider";

interface StudentRowProps {
  student: Student;
  /** Defined only in selection mode. */
  isChecked?: boolean;
  isHighlighted?: boolean;
  onPress: (studentId: string) => void;
  onLongPress?: (studentId: string) => void;
}

function BalanceSummary({ balance }: { balance: number }) {
  const { t } = useTranslation();
  const { formatAmount } = useMoney();
  const color = getBalanceColor(balance);
  if (balance === 0) {
    return (
      <AppText variant="label" color={color}>
        {t("balance.paidUp")}
      </AppText>
    );
  }
  return (
    <View className="ml-auto max-w-full items-end">
      <AppText variant="strong" color={color}>
        {formatAmount(Math.abs(balance))}
      </AppText>
      <AppText variant="secondary" color={color}>
        {t(balance > 0 ? "balance.due" : "balance.credit")}
      </AppText>
    </View>
  );
}

export const StudentRow = memo(function StudentRow({
  student,
  isChecked,
  isHighlighted = false,
  onPress,
  onLongPress,
}: StudentRowProps) {
  const { t } = useTranslation();
  const records = useRecords();
  const now = useNow();
  const { formatDate } = useLocale();
  const { formatStart } = useDateLabels();
  const { formatRate, formatBalance } = useMoneyLabels();

  function getScheduleText(): string {
    if (student.status === "inactive") {
      return student.inactiveSince
        ? t("student.inactiveSince", {
            date: formatDate(student.inactiveSince),
          })
        : t("student.inactive");
    }
    const [nextSession] = listUpcomingSessions(records, student.id, now);
    return nextSession
      ? t("students.next", { start: formatStart(nextSession) })
      : t("students.noNext");
  }

  const name = getFullName(student);
  const rateText = formatRate(getRateOnDate(student, now.date));
  const scheduleText = getScheduleText();
  const balance = getBalance(records, student);

  return (
    <Touchable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      aria-label={[name, rateText, scheduleText, formatBalance(balance)].join(
        ", ",
      )}
      className={`mb-2 flex-row items-center gap-3 rounded-card border-2 bg-card p-2.5 ${isHighlighted ? "border-outline" : "border-card"}`}
      onPress={() => onPress(student.id)}
      onLongPress={onLongPress && (() => onLongPress(student.id))}
    >
      {isChecked === undefined ? (
        <Avatar student={student} />
      ) : (
        <View className="h-12 w-12 items-center justify-center">
          <CheckboxIcon isChecked={isChecked} />
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className="min-w-[50%] flex-1">
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="secondary">{rateText}</AppText>
          <AppText variant="secondary">{scheduleText}</AppText>
        </View>
        <BalanceSummary balance={balance} />
      </View>
    </Touchable>
  );
});
