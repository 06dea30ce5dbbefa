import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { DateRangeInput } from "../../components/inputs/DateRangeInput";
import { FieldFrame } from "../../components/inputs/FieldFrame";
import { StudentSelect } from "../../components/inputs/StudentSelect";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { AppText } from "../../components/typography/AppText";
import { InlineMessage } from "../../components/typography/InlineMessage";
import type { DateRange } from "../../domain/dates/periods";
import {
  listTimeOffSessions,
  planTimeOff,
} from "../../domain/schedule/sessionChanges";
import { useAction } from "../../hooks/useAction";
import { useFormCommit } from "../../hooks/useFormCommit";
import { useRecords } from "../../hooks/useRecords";
import { useToday } from "../../provider/ClockProvider";

export function TimeOffScreen() {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const runAction = useAction();
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  const [studentId, setStudentId] = useState("");
  const commitAndLeave = useFormCommit(
    selectedRange !== undefined || studentId !== "",
  );

  const range = selectedRange ?? { start: today, end: today };
  const count = listTimeOffSessions(records, range, studentId).length;

  async function cancelSessions() {
    await commitAndLeave(planTimeOff(range, studentId), ({ sessions }) =>
      t("timeOff.result", { count: sessions.length }),
    );
  }

  return (
    <Screen
      title={t("timeOff.title")}
      footer={
        <Button
          variant="primary"
          icon="cancel"
          label={t("timeOff.submit", { count })}
          disabled={count === 0}
          onPress={() => runAction(cancelSessions)}
        />
      }
    >
      <ScrollContent>
        <AppText color="muted">{t("timeOff.explanation")}</AppText>
        <DateRangeInput value={range} onChange={setSelectedRange} />
        <FieldFrame label={t("field.student")}>
          <StudentSelect allowsAll value={studentId} onChange={setStudentId} />
        </FieldFrame>
        {count === 0 && <InlineMessage>{t("timeOff.none")}</InlineMessage>}
      </ScrollContent>
    </Screen>
  );
}
