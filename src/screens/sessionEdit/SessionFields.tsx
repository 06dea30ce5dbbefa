import { memo } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CheckboxRow } from "../../components/buttons/CheckboxRow";
import { StatusControl } from "../../components/buttons/StatusControl";
import {
  AmountField,
  ChoiceField,
  DateField,
  StudentField,
  TextField,
} from "../../components/forms/FormFields";
import { FieldFrame } from "../../components/inputs/FieldFrame";
import { FieldRow } from "../../components/inputs/FieldRow";
import { ListRow } from "../../components/lists/ListRow";
import { InlineMessage } from "../../components/typography/InlineMessage";
import { isMissed } from "../../domain/billing/charges";
import { getRateOnDate } from "../../domain/billing/rates";
import { RATE_UNITS } from "../../domain/records/constants";
import { getStudent } from "../../domain/records/records";
import { listOverlappingSessions } from "../../domain/schedule/sessionQueries";
import { getFullName } from "../../domain/students/studentQueries";
import { useMoneyLabels } from "../../hooks/useMoneyLabels";
import { useLocale } from "../../provider/LocaleProvider";
import { useMoney } from "../../provider/WorkspaceProvider";
import { type SessionFormProps, useSessionDraft } from "./useSessionDraft";

function OverlapMessage({
  sessionId,
  ...formProps
}: SessionFormProps & { sessionId?: string }) {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const { slot } = useSessionDraft(formProps);
  const { records } = formProps;
  const labels = listOverlappingSessions(records, slot)
    .filter(({ id }) => id !== sessionId)
    .map(
      ({ studentId, startTime }) =>
        `${getFullName(getStudent(records, studentId))} (${formatTime(startTime)})`,
    );
  if (labels.length === 0) return null;
  return (
    <InlineMessage>
      {t("session.overlap", { sessions: labels.join(", ") })}
    </InlineMessage>
  );
}

function ChargeSummary(formProps: SessionFormProps) {
  const { t } = useTranslation();
  const { formatAmount } = useMoney();
  const { formatRate } = useMoneyLabels();
  const { charge, rate, hasOverride } = useSessionDraft(formProps);
  return (
    <>
      {hasOverride && (
        <ChoiceField
          control={formProps.form.control}
          name="rateOverrideUnit"
          label={t("field.rateUnit")}
          options={RATE_UNITS}
          getOptionLabel={(unit) => t(`rate.unit.${unit}`)}
        />
      )}
      {rate !== undefined && charge !== undefined && (
        <ListRow
          title={t("session.charge")}
          subtitle={
            hasOverride && rate.amount === 0
              ? t("session.free")
              : formatRate(rate)
          }
          value={formatAmount(charge)}
        />
      )}
    </>
  );
}

function MissedFeeFields(formProps: SessionFormProps) {
  const { t } = useTranslation();
  const { toInputText } = useMoney();
  const { charge } = useSessionDraft(formProps);
  const { control, setValue } = formProps.form;
  const [status, hasMissedFee] = useWatch({
    control,
    name: ["status", "hasMissedFee"],
  });
  if (!isMissed(status)) return null;

  function toggleFee(isChecked: boolean) {
    setValue("hasMissedFee", isChecked, { shouldDirty: true });
    if (isChecked)
      setValue("missedFee", toInputText(charge), { shouldDirty: true });
  }

  return (
    <>
      <CheckboxRow
        label={t("session.chargeFee")}
        isChecked={hasMissedFee}
        onChange={toggleFee}
      />
      {hasMissedFee && (
        <AmountField
          control={control}
          name="missedFee"
          label={t("session.fee")}
        />
      )}
    </>
  );
}

export const SessionFields = memo(function SessionFields({
  form,
  records,
  sessionId,
}: SessionFormProps & { sessionId?: string }) {
  const { t } = useTranslation();
  const { control } = form;

  function presetOverrideUnit(studentId: string) {
    if (form.getValues("rateOverride").trim() !== "") return;
    form.setValue(
      "rateOverrideUnit",
      getRateOnDate(getStudent(records, studentId), form.getValues("date"))
        .unit,
    );
  }

  return (
    <>
      <StudentField
        control={control}
        name="studentId"
        onChange={presetOverrideUnit}
      />
      <FieldRow>
        <DateField control={control} name="date" label={t("field.date")} />
        <DateField
          control={control}
          name="startTime"
          mode="time"
          label={t("field.startTime")}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="durationMin"
          kind="integer"
          label={t("field.duration")}
          unit={t("field.minutes")}
        />
        <AmountField
          control={control}
          name="rateOverride"
          label={t("field.rateOverride")}
          placeholder={t("field.optional")}
        />
      </FieldRow>
      <ChargeSummary form={form} records={records} />
      <OverlapMessage form={form} records={records} sessionId={sessionId} />
      <FieldFrame label={t("field.status")}>
        <Controller
          control={control}
          name="status"
          render={({ field }) => (
            <StatusControl value={field.value} onChange={field.onChange} />
          )}
        />
      </FieldFrame>
      <MissedFeeFields form={form} records={records} />
      <TextField
        control={control}
        name="note"
        kind="note"
        label={t("field.note")}
      />
    </>
  );
});
