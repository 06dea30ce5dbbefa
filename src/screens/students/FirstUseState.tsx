import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/layout/EmptyState";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useBackupImport } from "../../hooks/useBackupImport";

export function FirstUseState({ onAddStudent }: { onAddStudent: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importBackup = useBackupImport();
  return (
    <ScrollContent>
      <EmptyState
        icon="account-group-outline"
        title={t("students.emptyTitle")}
        message={t("students.emptyMessage")}
      >
        <Button
          variant="primary"
          icon="plus"
          label={t("students.add")}
          onPress={onAddStudent}
        />
        <Button
          icon="database-import-outline"
          label={t("backup.restore")}
          onPress={() => importBackup()}
        />
        <Button
          variant="link"
          icon="compass-outline"
          label={t("more.tour")}
          onPress={() => navigation.navigate("Tour")}
        />
      </EmptyState>
    </ScrollContent>
  );
}
