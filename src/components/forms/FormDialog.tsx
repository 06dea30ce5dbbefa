import type { ReactNode } from "react";
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAction } from "../../hooks/useAction";
import { useDiscardConfirmation } from "../../hooks/useLeaveGuard";
import { Button } from "../buttons/Button";
import { ButtonRow } from "../buttons/ButtonRow";
import { AppDialog } from "../dialogs/AppDialog";

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  /** Set to false if the form holds only options, whose loss costs nothing. */
  confirmsDiscard?: boolean;
  onSubmit: (output: Output) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  confirmsDiscard = true,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Values, Output>) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const confirmDiscard = useDiscardConfirmation();
  const runAction = useAction();

  const submitForm = form.handleSubmit(async (output) => {
    await onSubmit(output);
    onClose();
  });

  const handleDismiss = () =>
    runAction(async () => {
      if (!confirmsDiscard || !isDirty || (await confirmDiscard())) onClose();
    });

  return (
    <AppDialog title={title} onDismiss={handleDismiss}>
      {children}
      <ButtonRow>
        <Button grow label={t("common.cancel")} onPress={handleDismiss} />
        <Button
          grow
          variant="primary"
          label={submitLabel ?? t("common.save")}
          onPress={() => runAction(submitForm)}
        />
      </ButtonRow>
    </AppDialog>
  );
}
