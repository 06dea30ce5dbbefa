import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import {
  AmountField,
  ChoiceField,
  DateField,
  StudentField,
  TextField,
} from "../../components/forms/FormFields";
import { FormScreen } from "../../components/forms/FormScreen";
import { NoStudentScreen } from "../../components/forms/NoStudentScreen";
import { FieldRow } from "../../components/inputs/FieldRow";
import { getBalance } from "../../domain/billing/balance";
import {
  getLastPaymentMethod,
  planPaymentDeletion,
  planPaymentSave,
} from "../../domain/billing/payments";
import { createPaymentFormSchema } from "../../domain/forms/billingForms";
import { PAYMENT_METHODS } from "../../domain/records/constants";
import { findRecord } from "../../domain/records/datedIndex";
import { findOnlyActiveStudent } from "../../domain/students/studentQueries";
import { useAction } from "../../hooks/useAction";
import type { ScreenProps } from "../../hooks/useAppNavigation";
import { useFormCommit } from "../../hooks/useFormCommit";
import { useInitialRecords, useStudents } from "../../hooks/useRecords";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { StackParams } from "../../interfaces/routes";
import { useToday } from "../../provider/ClockProvider";
import { useMoney } from "../../provider/WorkspaceProvider";

function PaymentForm({ params }: { params: StackParams["PaymentEdit"] }) {
  const { t } = useTranslation();
  const records = useInitialRecords();
  const money = useMoney();
  const today = useToday();
  const runAction = useAction();
  const payment =
    params.paymentKey && findRecord(records.payments, params.paymentKey);

  function getPresetValues(studentId: string) {
    const student = records.students.get(studentId);
    const balance = student ? getBalance(records, student) : 0;
    return {
      studentId,
      amount: balance > 0 ? money.toInputText(balance) : "",
      method: getLastPaymentMethod(records, studentId),
    };
  }

  const { control, formState, handleSubmit, getValues, setValue } =
    useSchemaForm(
      () => createPaymentFormSchema(money),
      payment
        ? { ...payment, amount: money.toInputText(payment.amount) }
        : {
            ...getPresetValues(
              params.studentId ?? findOnlyActiveStudent(records)?.id ?? "",
            ),
            date: today,
            note: "",
          },
    );
  const commitAndLeave = useFormCommit(formState.isDirty);

  /** Presets the new student's values, but keeps those that the user has changed. */
  function updatePresets(studentId: string, previousStudentId: string) {
    const previousPresets = getPresetValues(previousStudentId);
    const presets = getPresetValues(studentId);
    if (getValues("amount") === previousPresets.amount)
      setValue("amount", presets.amount);
    if (getValues("method") === previousPresets.method)
      setValue("method", presets.method);
  }

  return (
    <FormScreen
      title={t(payment ? "payments.editTitle" : "payments.newTitle")}
      onSave={handleSubmit((input) =>
        commitAndLeave(planPaymentSave(input, payment), () =>
          t("payments.saved"),
        ),
      )}
    >
      <StudentField
        control={control}
        name="studentId"
        includesInactive
        onChange={payment ? undefined : updatePresets}
      />
      <FieldRow>
        <AmountField
          control={control}
          name="amount"
          label={t("field.amount")}
        />
        <DateField control={control} name="date" label={t("field.date")} />
      </FieldRow>
      <ChoiceField
        control={control}
        name="method"
        label={t("field.method")}
        options={PAYMENT_METHODS}
        getOptionLabel={(method) => t(`method.${method}`)}
      />
      <TextField
        control={control}
        name="note"
        kind="note"
        label={t("field.note")}
      />
      {payment && (
        <Button
          variant="destructive"
          label={t("payments.delete")}
          onPress={() =>
            runAction(() =>
              commitAndLeave(planPaymentDeletion(payment), () =>
                t("payments.deleted"),
              ),
            )
          }
        />
      )}
    </FormScreen>
  );
}

export function PaymentEditScreen({ route }: ScreenProps<"PaymentEdit">) {
  const { t } = useTranslation();
  return useStudents().size > 0 ? (
    <PaymentForm params={route.params} />
  ) : (
    <NoStudentScreen title={t("payments.newTitle")} />
  );
}
