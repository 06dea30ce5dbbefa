import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

import { deleteArchivedGeneration } from "../../actions/generations";
import { readArchivedGeneration } from "../../actions/recovery";
import { deleteSafetyCopy, readSafetyCopy } from "../../actions/safetyCopies";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/layout/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { MenuGroup } from "../../components/lists/MenuGroup";
import { AppText } from "../../components/typography/AppText";
import { useAction } from "../../hooks/useAction";
import { useBackupImport } from "../../hooks/useBackupImport";
import { useFeedback } from "../../provider/feedback";
import { useServices } from "../../provider/servicesContext";
import { SafetyCopyGroup } from "./SafetyCopyGroup";
import { useStoredCopies } from "./useStoredCopies";

export function SafetyCopiesScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { showNotice, showPrompt, askConfirmation } = useFeedback();
  const runAction = useAction();
  const { status, safetyCopies, archivedGenerations, reloadCopies } =
    useStoredCopies();
  const importBackup = useBackupImport(reloadCopies);

  function confirmDeletion(): Promise<boolean> {
    return askConfirmation({
      title: t("safetyCopies.deleteTitle"),
      paragraphs: [t("safetyCopies.deleteMessage")],
      confirmLabel: t("safetyCopies.deleteForGood"),
      variant: "destructive",
    });
  }

  const offerActions = (
    readCopy: () => Promise<Uint8Array>,
    deleteCopy: () => Promise<void>,
  ) =>
    runAction(async () => {
      const answer = await showPrompt({
        title: t("safetyCopies.actionTitle"),
        choices: [
          {
            label: t("safetyCopies.restore"),
            value: "restore",
            variant: "primary",
          },
          {
            label: t("safetyCopies.delete"),
            value: "delete",
            variant: "destructive",
          },
        ],
      });
      if (answer === "restore") importBackup(readCopy);
      if (answer === "delete" && (await confirmDeletion())) {
        await deleteCopy();
        reloadCopies();
        showNotice(t("safetyCopies.deleted"));
      }
    });

  return (
    <Screen title={t("safetyCopies.title")}>
      <ScrollContent>
        <AppText color="muted">{t("safetyCopies.explanation")}</AppText>
        {status === "loading" && (
          <ActivityIndicator aria-label={t("common.loading")} />
        )}
        {status === "failed" && (
          <EmptyState icon="alert-outline" title={t("safetyCopies.listFailed")}>
            <Button label={t("common.tryAgain")} onPress={reloadCopies} />
          </EmptyState>
        )}
        {status === "ready" &&
          safetyCopies.length + archivedGenerations.length === 0 && (
            <EmptyState icon="history" title={t("safetyCopies.empty")} />
          )}
        <SafetyCopyGroup
          title={t("safetyCopies.recent")}
          copies={safetyCopies}
          onSelect={(copy) =>
            offerActions(
              () => readSafetyCopy(services, copy),
              () => deleteSafetyCopy(services, copy),
            )
          }
        />
        <MenuGroup
          title={t("safetyCopies.archived")}
          items={archivedGenerations.map((generation) => ({
            icon: "database-alert-outline",
            title: t("safetyCopies.archivedTitle", { generation }),
            subtitle: t("safetyCopies.archivedHint"),
            onPress: () =>
              offerActions(
                () => readArchivedGeneration(services, generation),
                () => deleteArchivedGeneration(services, generation),
              ),
          }))}
        />
      </ScrollContent>
    </Screen>
  );
}
