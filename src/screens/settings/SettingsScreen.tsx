import { useState } from "react";
import { useTranslation } from "react-i18next";

import { updatePreferences } from "../../actions/preferences";
import { OptionDialog } from "../../components/dialogs/OptionDialog";
import { ChoiceInput } from "../../components/inputs/ChoiceInput";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { MenuGroup } from "../../components/lists/MenuGroup";
import { SectionTitle } from "../../components/typography/SectionTitle";
import { CURRENCIES } from "../../domain/money/currencies";
import {
  LANGUAGE_CHOICES,
  THEME_MODES,
} from "../../domain/settings/preferences";
import { planSettingsChange } from "../../domain/settings/settings";
import { useAction } from "../../hooks/useAction";
import { useCommit } from "../../hooks/useCommit";
import { usePreferences, useSettings } from "../../hooks/useRecords";
import { useWorkspace } from "../../provider/WorkspaceProvider";
import { SessionLengthDialog, StatementDetailsDialog } from "./SettingsDialogs";
import { useCurrencyChange } from "./useCurrencyChange";

const WEEK_STARTS = [1, 0] as const;

const CURRENCY_OPTIONS = Array.from(
  CURRENCIES.values(),
  ({ code, currency }) => ({ value: code, label: code, description: currency }),
);

export function SettingsScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const settings = useSettings();
  const preferences = usePreferences();
  const commitChange = useCommit();
  const runAction = useAction();
  const changeCurrency = useCurrencyChange();
  const [openDialog, setOpenDialog] = useState<
    "currency" | "sessionLength" | "statement"
  >();
  const closeDialog = () => setOpenDialog(undefined);

  return (
    <Screen title={t("settings.title")}>
      <ScrollContent>
        <MenuGroup
          title={t("settings.money")}
          items={[
            {
              icon: "cash-multiple",
              title: t("settings.currency"),
              subtitle: `${settings.currency} · ${CURRENCIES.get(settings.currency)?.currency}`,
              onPress: () => setOpenDialog("currency"),
            },
            {
              icon: "file-document-outline",
              title: t("settings.statementDetails"),
              subtitle:
                [settings.tutorName, settings.paymentInstructions]
                  .filter(Boolean)
                  .join(" · ") || t("settings.statementHint"),
              onPress: () => setOpenDialog("statement"),
            },
          ]}
        />
        <MenuGroup
          title={t("settings.calendar")}
          items={[
            {
              icon: "timer-outline",
              title: t("settings.sessionLength"),
              subtitle: t("session.minutes", {
                minutes: settings.defaultDurationMin,
              }),
              onPress: () => setOpenDialog("sessionLength"),
            },
          ]}
        />
        <ChoiceInput
          label={t("settings.weekStart")}
          options={WEEK_STARTS}
          getOptionLabel={(weekday) => t(`settings.weekday.${weekday}`)}
          value={settings.weekStart}
          onChange={(weekStart) =>
            runAction(() => commitChange(planSettingsChange({ weekStart })))
          }
        />
        <SectionTitle>{t("settings.display")}</SectionTitle>
        <ChoiceInput
          label={t("settings.theme")}
          options={THEME_MODES}
          getOptionLabel={(mode) => t(`settings.option.${mode}`)}
          value={preferences.themeMode}
          onChange={(themeMode) =>
            runAction(() => updatePreferences(workspace, { themeMode }))
          }
        />
        <ChoiceInput
          label={t("settings.language")}
          options={LANGUAGE_CHOICES}
          getOptionLabel={(language) => t(`settings.option.${language}`)}
          value={preferences.language}
          onChange={(language) =>
            runAction(() => updatePreferences(workspace, { language }))
          }
        />
      </ScrollContent>
      {openDialog === "currency" && (
        <OptionDialog
          title={t("settings.currency")}
          searchLabel={t("settings.searchCurrencies")}
          options={CURRENCY_OPTIONS}
          value={settings.currency}
          onSelect={changeCurrency}
          onClose={closeDialog}
        />
      )}
      {openDialog === "sessionLength" && (
        <SessionLengthDialog settings={settings} onClose={closeDialog} />
      )}
      {openDialog === "statement" && (
        <StatementDetailsDialog settings={settings} onClose={closeDialog} />
      )}
    </Screen>
  );
}
