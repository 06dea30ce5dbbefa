import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { FormScreen } from "../../components/forms/FormScreen";
import { NoStudentScreen } from "../../components/forms/NoStudentScreen";
import { getMissedFee, getSessionRate } from "../../domain/billing/charges";
import {
  getNextFullHour,
  type LocalDateTime,
} from "../../domain/dates/localDate";
import {
  createSessionFormSchema,
  type SessionFormValues,
} from "../../domain/forms/scheduleForms";
import { findRecord } from "../../domain/records/datedIndex";
import type { Records } from "../../domain/records/records";
import type { Session } from "../../domain/records/types";
import {
  planSessionCreation,
  planSessionDeletion,
  planSessionUpdate,
  type SessionInput,
} from "../../domain/schedule/sessionChanges";
import {
  findOnlyActiveStudent,
  listStudents,
} from "../../domain/students/studentQueries";
import { useAction } from "../../hooks/useAction";
import type { ScreenProps } from "../../hooks/useAppNavigation";
import { useFormCommit } from "../../hooks/useFormCommit";
import { useInitialRecords, useStudents } from "../../hooks/useRecords";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { StackParams } from "../../interfaces/routes";
import { useNow } from "../../provider/ClockProvider";
import { type Money, useMoney } from "../../provider/WorkspaceProvider";
import { SessionFields } from "./SessionFields";
import { useEditScope } from "./useEditScope";

type SessionParams = StackParams["SessionEdit"];

function createDefaultSession(
  records: Records,
  params: SessionParams,
  now: LocalDateTime,
): SessionInput {
  return {
    studentId: params.studentId ?? findOnlyActiveStudent(records)?.id ?? "",
    date: params.date ?? now.date,
    startTime: params.startTime ?? getNextFullHour(now.time),
    durationMin: records.settings.defaultDurationMin,
    status: "scheduled",
    note: "",
  };
}

function toFormValues(
  records: Records,
  session: SessionInput,
  money: Money,
): SessionFormValues {
  const student = records.students.get(session.studentId);
  return {
    studentId: session.studentId,
    date: session.date,
    startTime: session.startTime,
    durationMin: String(session.durationMin),
    status: session.status,
    rateOverride: money.toInputText(session.rateOverride),
    rateOverrideUnit: student
      ? getSessionRate(session, student).unit
      : "session",
    hasMissedFee: getMissedFee(session) > 0,
    missedFee: money.toInputText(session.missedFee),
    note: session.note,
  };
}

function SessionForm({ params }: { params: SessionParams }) {
  const { t } = useTranslation();
  const records = useInitialRecords();
  const money = useMoney();
  const now = useNow();
  const runAction = useAction();
  const { askUpdateScope, askDeletionScope } = useEditScope(records);

  const session =
    params.sessionKey && findRecord(records.sessions, params.sessionKey);
  const form = useSchemaForm(
    () => createSessionFormSchema(money),
    toFormValues(
      records,
      session ?? createDefaultSession(records, params, now),
      money,
    ),
  );
  const commitAndLeave = useFormCommit(form.formState.isDirty);

  async function saveSession(input: SessionInput) {
    const scope = session ? await askUpdateScope(session, input) : "single";
    if (!scope) return;
    const planChange = session
      ? planSessionUpdate(session, input, scope)
      : planSessionCreation(input);
    await commitAndLeave(planChange, ({ sessions }) =>
      t("session.saved", { count: sessions.length }),
    );
  }

  async function deleteSession(storedSession: Session) {
    const scope = await askDeletionScope(storedSession);
    if (!scope) return;
    await commitAndLeave(
      planSessionDeletion(storedSession, scope),
      ({ sessions }) => t("session.deleted", { count: sessions.length }),
    );
  }

  return (
    <FormScreen
      title={t(session ? "session.editTitle" : "session.newTitle")}
      onSave={form.handleSubmit(saveSession)}
    >
      <SessionFields form={form} records={records} sessionId={session?.id} />
      {session && (
        <Button
          variant="destructive"
          label={t("session.delete")}
          onPress={() => runAction(() => deleteSession(session))}
        />
      )}
    </FormScreen>
  );
}

export function SessionEditScreen({
  route: { params },
}: ScreenProps<"SessionEdit">) {
  const { t } = useTranslation();
  const hasActiveStudent = listStudents(useStudents(), "active").length > 0;
  return hasActiveStudent || params.sessionKey ? (
    <SessionForm params={params} />
  ) : (
    <NoStudentScreen title={t("session.newTitle")} />
  );
}
