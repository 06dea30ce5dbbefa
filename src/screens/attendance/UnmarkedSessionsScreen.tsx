import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/layout/Screen";
import { RecordList } from "../../components/lists/RecordList";
import { findRecord } from "../../domain/records/datedIndex";
import { getStudent } from "../../domain/records/records";
import { planStatusChange } from "../../domain/schedule/sessionChanges";
import {
  hasStarted,
  listUnmarkedSessions,
} from "../../domain/schedule/sessionQueries";
import { useAction } from "../../hooks/useAction";
import { useCommit } from "../../hooks/useCommit";
import { useDateLabels } from "../../hooks/useDateLabels";
import { useRecords } from "../../hooks/useRecords";
import { useNow } from "../../provider/ClockProvider";
import { SessionCard } from "./SessionCard";

export function UnmarkedSessionsScreen() {
  const { t } = useTranslation();
  const records = useRecords();
  const now = useNow();
  const { formatStart } = useDateLabels();
  const commitChange = useCommit();
  const runAction = useAction();

  // A marked session keeps its row, so that no other row moves under the next tap.
  const [initialSessions] = useState(() => listUnmarkedSessions(records, now));
  const sessions = initialSessions.flatMap(
    (session) => findRecord(records.sessions, session) ?? [],
  );
  const unmarkedSessions = sessions.filter(
    (session) => session.status === "scheduled" && hasStarted(session, now),
  );

  const markAllAttended = () =>
    commitChange(planStatusChange(unmarkedSessions, "attended"), (change) =>
      t("unmarked.result", { count: change.sessions.length }),
    );

  return (
    <Screen
      title={
        unmarkedSessions.length > 0
          ? t("unmarked.count", { count: unmarkedSessions.length })
          : t("unmarked.done")
      }
      footer={
        <Button
          variant="positive"
          icon="check-all"
          label={t("unmarked.markAll")}
          disabled={unmarkedSessions.length === 0}
          onPress={() => runAction(markAllAttended)}
        />
      }
    >
      <RecordList
        data={sessions}
        renderItem={({ item }) => (
          <SessionCard
            session={item}
            student={getStudent(records, item.studentId)}
            timeText={formatStart(item)}
          />
        )}
      />
    </Screen>
  );
}
