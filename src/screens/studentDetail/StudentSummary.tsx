import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { Avatar } from "../../components/students/Avatar";
import { AppText } from "../../components/typography/AppText";
import { getRateOnDate } from "../../domain/billing/rates";
import type { Student } from "../../domain/records/types";
import { getFullName } from "../../domain/students/studentQueries";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useMessaging } from "../../hooks/useMessaging";
import { useMoneyLabels } from "../../hooks/useMoneyLabels";
import { useToday } from "../../provider/ClockProvider";
import { useLocale } from "../../provider/LocaleProvider";
import { BalanceCard } from "./BalanceCard";
import { ReactivateButton, StudentActions } from "./StudentActions";
import { StudentFieldsCard } from "./StudentFieldsCard";

interface StudentSummaryProps {
  student: Student;
  showsActions: boolean;
}

export const StudentSummary = memo(function StudentSummary({
  student,
  showsActions,
}: StudentSummaryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useLocale();
  const { formatRate } = useMoneyLabels();
  const { emailStudents, textParents } = useMessaging();
  const rateText = formatRate(getRateOnDate(student, useToday()));

  return (
    <>
      <View className="mb-2 flex-row items-center gap-3">
        <Avatar student={student} size={72} />
        <View className="flex-1">
          <AppText role="heading" variant="title" numberOfLines={4}>
            {getFullName(student)}
          </AppText>
          <AppText variant="secondary">{`${rateText} · ${t("student.since", { date: formatDate(student.startDate) })}`}</AppText>
        </View>
        {showsActions && <StudentActions student={student} />}
      </View>
      {student.status === "inactive" && <ReactivateButton student={student} />}
      <BalanceCard student={student} />
      <ButtonRow>
        <Button
          grow
          icon="email-outline"
          label={t("messaging.email")}
          onPress={() => emailStudents([student])}
        />
        <Button
          grow
          icon="message-text-outline"
          label={t("messaging.smsParent")}
          onPress={() => textParents([student])}
        />
        <Button
          grow
          icon="file-document-outline"
          label={t("statement.title")}
          onPress={() =>
            navigation.navigate("Statement", { studentId: student.id })
          }
        />
      </ButtonRow>
      <StudentFieldsCard student={student} />
    </>
  );
});
