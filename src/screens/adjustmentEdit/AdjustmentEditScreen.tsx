import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import {
  AmountField,
  ChoiceField,
  DateField,
  TextField,
} from "../../components/forms/FormFields";
import { FormScreen } from "../../components/forms/FormScreen";
import { FieldRow } from "../../components/inputs/FieldRow";
import { AppText } from "../../components/typography/AppText";
import {
  planAdjustmentDeletion,
  planAdjustmentSave,
} from "../../domain/billing/adjustments";
import { createAdjustmentFormSchema } from "../../domain/forms/billingForms";
import { ADJUSTMENT_KINDS } from "../../domain/records/constants";
import { findRecord } from "../../domain/records/datedIndex";
import { getStudent } from "../../domain/records/records";
import { getFullName } from "../../domain/students/studentQueries";
import { useAction } from "../../hooks/useAction";
import type { ScreenProps } from "../../hooks/useAppNavigation";
import { useFormCommit } from "../../hooks/useFormCommit";
import { useInitialRecords } from "../../hooks/useRecords";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useToday } from "../../provider/ClockProvider";
import { useMoney } from "../../provider/WorkspaceProvider";

export function AdjustmentEditScreen({ route }: ScreenProps<"AdjustmentEdit">) {
  const { studentId, adjustmentId } = route.params;
  const { t } = useTranslation();
  const records = useInitialRecords();
  const money = useMoney();
  const today = useToday();
  const runAction = useAction();
  const adjustment = adjustmentId
    ? findRecord(records.adjustments, { id: adjustmentId, studentId })
    : undefined;

  const { control, formState, handleSubmit } = useSchemaForm(
    () => createAdjustmentFormSchema(money),
    adjustment
      ? { ...adjustment, amount: money.toInputText(adjustment.amount) }
      : { studentId, date: today, kind: "charge", amount: "", label: "" },
  );
  const commitAndLeave = useFormCommit(formState.isDirty);

  return (
    <FormScreen
      title={t("adjustment.title")}
      onSave={handleSubmit((input) =>
        commitAndLeave(planAdjustmentSave(input, adjustment), () =>
          t("adjustment.saved", { label: input.label }),
        ),
      )}
    >
      <AppText color="muted">
        {t("adjustment.explanation", {
          name: getFullName(getStudent(records, studentId)),
        })}
      </AppText>
      <ChoiceField
        control={control}
        name="kind"
        label={t("adjustment.kind")}
        options={ADJUSTMENT_KINDS}
        getOptionLabel={(kind) => t(`adjustment.${kind}`)}
      />
      <TextField
        control={control}
        name="label"
        label={t("adjustment.label")}
        placeholder={t("adjustment.labelExample")}
      />
      <FieldRow>
        <AmountField
          control={control}
          name="amount"
          label={t("field.amount")}
        />
        <DateField control={control} name="date" label={t("field.date")} />
      </FieldRow>
      {adjustment && (
        <Button
          variant="destructive"
          label={t(`adjustment.delete.${adjustment.kind}`)}
          onPress={() =>
            runAction(() =>
              commitAndLeave(planAdjustmentDeletion(adjustment), () =>
                t("adjustment.deleted", { label: adjustment.label }),
              ),
            )
          }
        />
      )}
    </FormScreen>
  );
}
