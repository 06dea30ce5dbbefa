import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { Card } from "../../components/layout/Card";
import { AppText } from "../../components/typography/AppText";
import { getStudent } from "../../domain/records/records";
import type {
  Session,
  SessionStatus,
  Student,
} from "../../domain/records/types";
import { listUnmarkedSessions } from "../../domain/schedule/sessionQueries";
import { getFullName } from "../../domain/students/studentQueries";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCooldown } from "../../hooks/useCooldown";
import { useDateLabels } from "../../hooks/useDateLabels";
import { useRecords } from "../../hooks/useRecords";
import { useStatusChange } from "../../hooks/useStatusChange";
import { useNow } from "../../provider/ClockProvider";

interface SessionPromptProps {
  session: Session;
  student: Student;
  unmarkedCount: number;
}

function SessionPrompt({
  session,
  student,
  unmarkedCount,
}: SessionPromptProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatStart } = useDateLabels();
  const changeStatus = useStatusChange(session, student);
  // The next session takes the card over at once, so a double tap would mark it too.
  const { isCoolingDown, startCooldown } = useCooldown();

  function markSession(status: SessionStatus) {
    startCooldown();
    changeStatus(status);
  }

  return (
    <Card role="group" aria-label={t("unmarked.title")} className="gap-2">
      <View className="flex-row flex-wrap items-center">
        <View className="min-w-[55%] flex-1">
          <AppText variant="strong" numberOfLines={2}>
            {getFullName(student)}
          </AppText>
          <AppText variant="secondary">{`${formatStart(session)} · ${t("session.minutes", { minutes: session.durationMin })}`}</AppText>
        </View>
        <Button
          variant="link"
          label={t("unmarked.count", { count: unmarkedCount })}
          onPress={() => navigation.navigate("UnmarkedSessions")}
        />
      </View>
      <ButtonRow>
        <Button
          grow
          variant="positive"
          icon="check"
          label={t("status.attended")}
          disabled={isCoolingDown}
          onPress={() => markSession("attended")}
        />
        <Button
          grow
          icon="close"
          label={t("status.absent")}
          disabled={isCoolingDown}
          onPress={() => markSession("absent")}
        />
      </ButtonRow>
    </Card>
  );
}

/** Offers the latest session that has started and is not marked yet. */
export const UnmarkedCard = memo(function UnmarkedCard() {
  const records = useRecords();
  const sessions = listUnmarkedSessions(records, useNow());
  const [session] = sessions;
  if (!session) return null;
  return (
    <SessionPrompt
      session={session}
      student={getStudent(records, session.studentId)}
      unmarkedCount={sessions.length}
    />
  );
});
