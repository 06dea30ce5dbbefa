import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Touchable } from "../../components/buttons/Touchable";
import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/typography/AppText";
import { toMinutes, toTime } from "../../domain/dates/localDate";
import type { Session, Student } from "../../domain/records/types";
import { useLocale } from "../../provider/LocaleProvider";
import { QuickPayment } from "./QuickPayment";
import { SessionCard } from "./SessionCard";

interface DaySessionCardProps {
  session: Session;
  student: Student;
  previousNote: string;
  rowIndex: number;
  onEditNote: (session: Session) => void;
  onAttended: (rowIndex: number) => void;
}

export const DaySessionCard = memo(function DaySessionCard({
  session,
  student,
  previousNote,
  rowIndex,
  onEditNote,
  onAttended,
}: DaySessionCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const endTime = toTime(toMinutes(session.startTime) + session.durationMin);

  const notes = (
    <Touchable
      className="-my-1 min-h-12 flex-row items-center gap-2"
      onPress={() => onEditNote(session)}
    >
      <View className="flex-1 py-1">
        {previousNote !== "" && (
          <AppText variant="secondary" numberOfLines={3}>
            {t("session.previousNote", { note: previousNote })}
          </AppText>
        )}
        <AppText variant="label" numberOfLines={3}>
          {session.note || t("session.addNote")}
        </AppText>
      </View>
      <Icon
        name={session.note ? "note-edit-outline" : "note-plus-outline"}
        color="muted"
        size={20}
      />
    </Touchable>
  );

  return (
    <SessionCard
      session={session}
      student={student}
      timeText={`${formatTime(session.startTime)} – ${formatTime(endTime)}`}
      notes={notes}
      onAttended={() => onAttended(rowIndex)}
      footer={
        session.status === "attended" && (
          <QuickPayment session={session} student={student} />
        )
      }
    />
  );
});
