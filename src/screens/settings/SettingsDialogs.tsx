import { useTranslation } from "react-i18next";

import { FormDialog } from "../../components/forms/FormDialog";
import { TextField } from "../../components/forms/FormFields";
import {
  sessionLengthFormSchema,
  statementDetailsFormSchema,
} from "../../domain/forms/settingsForms";
import type { Settings } from "../../domain/records/types";
import { planSettingsChange } from "../../domain/settings/settings";
import { useCommit } from "../../hooks/useCommit";
import { useSchemaForm } from "../../hooks/useSchemaForm";

interface SettingsDialogProps {
  settings: Settings;
  onClose: () => void;
}

export function SessionLengthDialog({
  settings,
  onClose,
}: SettingsDialogProps) {
  const { t } = useTranslation();
  const commitChange = useCommit();
  const form = useSchemaForm(() => sessionLengthFormSchema, {
    defaultDurationMin: String(settings.defaultDurationMin),
  });
  return (
    <FormDialog
      title={t("settings.sessionLength")}
      form={form}
      onSubmit={(update) => commitChange(planSettingsChange(update))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="defaultDurationMin"
        kind="integer"
        label={t("field.duration")}
        unit={t("field.minutes")}
        autoFocus
      />
    </FormDialog>
  );
}

export function StatementDetailsDialog({
  settings: { tutorName = "", paymentInstructions = "" },
  onClose,
}: SettingsDialogProps) {
  const { t } = useTranslation();
  const commitChange = useCommit();
  const form = useSchemaForm(() => statementDetailsFormSchema, {
    tutorName,
    paymentInstructions,
  });
  return (
    <FormDialog
      title={t("settings.statementDetails")}
      form={form}
      onSubmit={(update) => commitChange(planSettingsChange(update))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="tutorName"
        kind="name"
        label={t("settings.tutorName")}
      />
      <TextField
        control={form.control}
        name="paymentInstructions"
        kind="note"
        label={t("settings.paymentInstructions")}
        placeholder={t("field.optional")}
      />
    </FormDialog>
  );
}
