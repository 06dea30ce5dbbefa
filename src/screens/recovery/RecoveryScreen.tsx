import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { restoreIntoNewGeneration } from "../../actions/recovery";
import { readSafetyCopy } from "../../actions/safetyCopies";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/layout/EmptyState";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { InlineMessage } from "../../components/typography/InlineMessage";
import { useAction } from "../../hooks/useAction";
import { useRestoreFlow } from "../../hooks/useRestoreFlow";
import { NewerSchemaError } from "../../interfaces/database";
import { useServices } from "../../provider/servicesContext";
import { SafetyCopyGroup } from "./SafetyCopyGroup";
import { useStoredCopies } from "./useStoredCopies";

interface RecoveryScreenProps {
  error: unknown;
  onReload: () => Promise<void>;
}

/** Takes the place of the whole app while the database cannot be opened. */
export function RecoveryScreen({ error, onReload }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { safetyCopies } = useStoredCopies();
  const runAction = useAction();
  const [initialError] = useState(error);
  const cause = error instanceof NewerSchemaError ? "newer" : "unreadable";

  const restoreBackup = useRestoreFlow({
    describeCurrentData: () => [t("recovery.archiveNote")],
    async replaceData(backup) {
      await restoreIntoNewGeneration(services, backup);
      await onReload();
    },
  });

  return (
    <SafeAreaView className="flex-1 bg-page">
      <ScrollContent>
        <EmptyState
          icon="database-alert-outline"
          title={t(`recovery.${cause}.title`)}
          message={t(`recovery.${cause}.message`)}
        >
          {error !== initialError && (
            <InlineMessage isError>{t("recovery.retryFailed")}</InlineMessage>
          )}
          <Button
            variant="primary"
            label={t("common.tryAgain")}
            onPress={() => runAction(onReload)}
          />
          <Button
            icon="database-import-outline"
            label={t("backup.restore")}
            onPress={() => restoreBackup()}
          />
        </EmptyState>
        <SafetyCopyGroup
          title={t("recovery.safetyCopies")}
          copies={safetyCopies}
          onSelect={(copy) =>
            restoreBackup(() => readSafetyCopy(services, copy))
          }
        />
      </ScrollContent>
    </SafeAreaView>
  );
}
