import { useMemo } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { CheckboxRow } from "../../components/buttons/CheckboxRow";
import { AppDialog } from "../../components/dialogs/AppDialog";
import { FormDialog } from "../../components/forms/FormDialog";
import { ChoiceField, TextField } from "../../components/forms/FormFields";
import { AppText } from "../../components/typography/AppText";
import { InlineMessage } from "../../components/typography/InlineMessage";
import type { DateRange } from "../../domain/dates/periods";
import { createCopyWeekFormSchema } from "../../domain/forms/scheduleForms";
import { parseInteger } from "../../domain/locale/text";
import {
  CONFLICT_POLICIES,
  isValidWeekCount,
  MAX_COPY_WEEKS,
  planWeekCopy,
  summarizeMarkedConflicts,
  summarizeSourceWeek,
} from "../../domain/schedule/copyWeek";
import { useCommit } from "../../hooks/useCommit";
import { useDateLabels } from "../../hooks/useDateLabels";
import { useInitialRecords } from "../../hooks/useRecords";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useMoney } from "../../provider/WorkspaceProvider";

const DETAIL_CHOICES = ["include", "omit"] as const;

export function CopyWeekDialog({
  week,
  onClose,
}: {
  week: DateRange;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const records = useInitialRecords();
  const commitChange = useCommit();
  const { formatAmount } = useMoney();
  const { formatDateRange } = useDateLabels();
  const { sourceCount, inactiveCount, hasDetails } = summarizeSourceWeek(
    records,
    week,
  );

  const form = useSchemaForm(() => createCopyWeekFormSchema(hasDetails), {
    weekCount: "4",
    conflictPolicy: "skip",
    replacesMarked: false,
    details: "unanswered",
  });
  const { control } = form;
  const [weekCountText, conflictPolicy] = useWatch({
    control,
    name: ["weekCount", "conflictPolicy"],
  });

  const markedConflicts = useMemo(() => {
    const weekCount = parseInteger(weekCountText);
    if (conflictPolicy === "skip" || !isValidWeekCount(weekCount))
      return undefined;
    return summarizeMarkedConflicts(records, week, weekCount);
  }, [records, week, weekCountText, conflictPolicy]);

  const inactiveMessage = inactiveCount > 0 && (
    <InlineMessage>
      {t("copyWeek.inactive", { count: inactiveCount })}
    </InlineMessage>
  );

  if (sourceCount === 0) {
    return (
      <AppDialog title={t("copyWeek.title")} onDismiss={onClose}>
        <AppText>{t("copyWeek.empty")}</AppText>
        {inactiveMessage}
        <Button label={t("common.ok")} onPress={onClose} />
      </AppDialog>
    );
  }

  return (
    <FormDialog
      title={t("copyWeek.title")}
      form={form}
      submitLabel={t("copyWeek.submit")}
      confirmsDiscard={false}
      onSubmit={({ details, ...options }) =>
        commitChange(
          planWeekCopy({
            ...options,
            week,
            copiesDetails: details === "include",
          }),
          ({ createdCount, skippedCount }) =>
            t("copyWeek.result", { createdCount, skippedCount }),
        )
      }
      onClose={onClose}
    >
      <AppText>{`${formatDateRange(week)} · ${t("count.sessions", { count: sourceCount })}`}</AppText>
      {inactiveMessage}
      <TextField
        control={control}
        name="weekCount"
        kind="integer"
        label={t("copyWeek.weekCount")}
        unit={`1–${MAX_COPY_WEEKS}`}
      />
      <ChoiceField
        control={control}
        name="conflictPolicy"
        label={t("copyWeek.conflicts")}
        options={CONFLICT_POLICIES}
        getOptionLabel={(policy) => t(`copyWeek.${policy}`)}
      />
      {markedConflicts !== undefined && markedConflicts.count > 0 && (
        <Controller
          control={control}
          name="replacesMarked"
          render={({ field }) => (
            <CheckboxRow
              label={t("copyWeek.replaceMarked", {
                count: markedConflicts.count,
                amount: formatAmount(markedConflicts.amount),
              })}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {hasDetails && (
        <ChoiceField
          control={control}
          name="details"
          label={t("copyWeek.details")}
          options={DETAIL_CHOICES}
          getOptionLabel={(choice) => t(`copyWeek.${choice}`)}
        />
      )}
    </FormDialog>
  );
}
