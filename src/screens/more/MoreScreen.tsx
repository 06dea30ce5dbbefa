import { useTranslation } from "react-i18next";

import { version } from "../../../package.json";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { MenuGroup, type MenuItem } from "../../components/lists/MenuGroup";
import { AppText } from "../../components/typography/AppText";
import { countDaysBetween } from "../../domain/dates/localDate";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useBackupExport } from "../../hooks/useBackupExport";
import { useBackupImport } from "../../hooks/useBackupImport";
import { usePreferences, useSettings } from "../../hooks/useRecords";
import { useToday } from "../../provider/ClockProvider";
import { useServices } from "../../provider/servicesContext";

export function MoreScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { sharing } = useServices();
  const { currency, weekStart, defaultDurationMin } = useSettings();
  const { lastExportDate } = usePreferences();
  const today = useToday();
  const exportBackup = useBackupExport();
  const importBackup = useBackupImport();

  const exportStatus = lastExportDate
    ? t("more.lastExport", {
        count: Math.max(0, countDaysBetween(lastExportDate, today)),
      })
    : t("more.neverExported");

  const saveToDirectoryItem: MenuItem = {
    icon: "folder-download-outline",
    title: t("more.saveToDirectory"),
    subtitle: t("more.saveToDirectoryHint"),
    onPress: () => exportBackup("directory"),
  };

  return (
    <Screen isTab title={t("tabs.More")}>
      <ScrollContent>
        <MenuGroup
          title={t("more.reports")}
          items={[
            {
              icon: "table-arrow-right",
              title: t("spreadsheet.title"),
              subtitle: t("more.spreadsheetHint"),
              onPress: () => navigate("Spreadsheet"),
            },
          ]}
        />
        <MenuGroup
          title={t("more.data")}
          items={[
            {
              icon: "database-export-outline",
              title: t("more.exportDatabase"),
              subtitle: `${t("more.exportHint")}\n${exportStatus}`,
              onPress: () => exportBackup("shareSheet"),
            },
            ...(sharing.saveToDirectory ? [saveToDirectoryItem] : []),
            {
              icon: "database-import-outline",
              title: t("more.importDatabase"),
              subtitle: t("more.importHint"),
              onPress: () => importBackup(),
            },
            {
              icon: "history",
              title: t("safetyCopies.title"),
              onPress: () => navigate("SafetyCopies"),
            },
          ]}
        />
        <MenuGroup
          title={t("more.app")}
          items={[
            {
              icon: "cog-outline",
              title: t("settings.title"),
              subtitle: t("more.settingsHint", {
                currency,
                weekday: t(`settings.weekday.${weekStart}`),
                minutes: defaultDurationMin,
              }),
              onPress: () => navigate("Settings"),
            },
            {
              icon: "compass-outline",
              title: t("more.tour"),
              onPress: () => navigate("Tour"),
            },
            {
              icon: "shield-lock-outline",
              title: t("privacy.title"),
              onPress: () => navigate("Privacy"),
            },
            {
              icon: "license",
              title: t("licences.title"),
              onPress: () => navigate("OpenSource"),
            },
          ]}
        />
        <AppText variant="secondary" align="center">
          {t("more.version", { version })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
