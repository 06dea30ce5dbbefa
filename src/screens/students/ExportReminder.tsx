import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { updatePreferences } from "../../actions/preferences";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { AppText } from "../../components/typography/AppText";
import {
  EXPORT_REMINDER_DAYS,
  isExportReminderDue,
} from "../../domain/settings/preferences";
import { useAction } from "../../hooks/useAction";
import { useBackupExport } from "../../hooks/useBackupExport";
import { usePreferences } from "../../hooks/useRecords";
import { useToday } from "../../provider/ClockProvider";
import { useWorkspace } from "../../provider/WorkspaceProvider";

export const ExportReminder = memo(function ExportReminder() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const preferences = usePreferences();
  const today = useToday();
  const exportBackup = useBackupExport();
  const runAction = useAction();
  if (!isExportReminderDue(preferences, today)) return null;

  return (
    <View className="flex-row items-center rounded-card border border-line pl-3">
      <AppText variant="secondary" className="flex-1 py-1">
        {t("backup.reminder", { days: EXPORT_REMINDER_DAYS })}
      </AppText>
      <Button
        variant="link"
        label={t("backup.export")}
        onPress={() => exportBackup("shareSheet")}
      />
      <IconButton
        icon="close"
        label={t("backup.dismissReminder")}
        onPress={() =>
          runAction(() =>
            updatePreferences(workspace, { reminderDismissedDate: today }),
          )
        }
      />
    </View>
  );
});
