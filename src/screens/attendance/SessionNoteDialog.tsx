import { useTranslation } from "react-i18next";

import { FormDialog } from "../../components/forms/FormDialog";
import { TextField } from "../../components/forms/FormFields";
import { sessionNoteFormSchema } from "../../domain/forms/scheduleForms";
import type { Session } from "../../domain/records/types";
import { planSessionUpdate } from "../../domain/schedule/sessionChanges";
import { useCommit } from "../../hooks/useCommit";
import { useSchemaForm } from "../../hooks/useSchemaForm";

export function SessionNoteDialog({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const commitChange = useCommit();
  const form = useSchemaForm(() => sessionNoteFormSchema, {
    note: session.note,
  });
  return (
    <FormDialog
      title={t("session.noteTitle")}
      form={form}
      onSubmit={(input) =>
        commitChange(planSessionUpdate(session, input, "single"), () =>
          t("session.noteSaved"),
        )
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        kind="note"
        label={t("field.note")}
        autoFocus
      />
    </FormDialog>
  );
}
