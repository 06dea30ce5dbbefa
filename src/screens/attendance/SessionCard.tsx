import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusControl } from "../../components/buttons/StatusControl";
import { Touchable } from "../../components/buttons/Touchable";
import { Card } from "../../components/layout/Card";
import { Avatar } from "../../components/students/Avatar";
import { AppText } from "../../components/typography/AppText";
import { getSessionPrice } from "../../domain/billing/charges";
import type {
  Session,
  SessionStatus,
  Student,
} from "../../domain/records/types";
import { getFullName } from "../../domain/students/studentQueries";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useStatusChange } from "../../hooks/useStatusChange";
import { useMoney } from "../../provider/WorkspaceProvider";

interface SessionCardProps {
  session: Session;
  student: Student;
  timeText: string;
  /** Shown above the status control. */
  notes?: ReactNode;
  /** Shown below the status control. */
  footer?: ReactNode;
  onAttended?: () => void;
}

export function SessionCard({
  session,
  student,
  timeText,
  notes,
  footer,
  onAttended,
}: SessionCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount } = useMoney();
  const changeStatus = useStatusChange(session, student);
  const name = getFullName(student);
  const price = getSessionPrice(session, student);

  function handleStatusChange(status: SessionStatus) {
    changeStatus(status);
    if (status === "attended") onAttended?.();
  }

  return (
    <Card
      role="group"
      aria-label={`${name}, ${timeText}`}
      className="mb-2 gap-2"
    >
      <Touchable
        accessibilityHint={t("session.editTitle")}
        className="flex-row items-center gap-3"
        onPress={() =>
          navigation.navigate("SessionEdit", { sessionKey: session })
        }
      >
        <Avatar student={student} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <View className="min-w-[50%] flex-1">
            <AppText variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="secondary">{timeText}</AppText>
          </View>
          {price !== undefined && (
            <AppText variant="strong">{formatAmount(price)}</AppText>
          )}
        </View>
      </Touchable>
      {notes}
      <StatusControl value={session.status} onChange={handleStatusChange} />
      {footer}
    </Card>
  );
}
