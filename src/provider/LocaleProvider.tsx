import { type ReactNode, useCallback, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";

import {
  createDateFormatter,
  type DateFormatter,
} from "../domain/locale/dateFormatter";
import type { Region } from "../domain/locale/region";
import type { Preferences } from "../domain/settings/preferences";
import { createI18n, findSupportedLanguage } from "../translations/createI18n";
import { createRequiredContext } from "./createRequiredContext";
import { useServices } from "./servicesContext";
import { useAppResume } from "./useAppResume";

interface Locale extends DateFormatter {
  region: Region;
}

const [LocaleContext, useLocale] =
  createRequiredContext<Locale>("LocaleContext");

export { useLocale };

/** A language chosen in Settings also names the weekdays and months. */
function getDateLanguageTag(
  languageChoice: Preferences["language"],
  region: Region,
): string {
  if (languageChoice === "system") return region.languageTag;
  return region.regionCode
    ? `${languageChoice}-${region.regionCode}`
    : languageChoice;
}

interface LocaleProviderProps {
  languageChoice: Preferences["language"];
  children: ReactNode;
}

export function LocaleProvider({
  languageChoice,
  children,
}: LocaleProviderProps) {
  const { system } = useServices();
  const [region, setRegion] = useState(system.getRegion);

  useAppResume(
    useCallback(() => {
      const currentRegion = system.getRegion();
      if (JSON.stringify(currentRegion) !== JSON.stringify(region))
        setRegion(currentRegion);
    }, [system, region]),
  );

  const language =
    languageChoice === "system"
      ? findSupportedLanguage(region.languageCodes)
      : languageChoice;
  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(
    () => ({
      region,
      ...createDateFormatter(
        getDateLanguageTag(languageChoice, region),
        region.uses24HourClock,
      ),
    }),
    [languageChoice, region],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
