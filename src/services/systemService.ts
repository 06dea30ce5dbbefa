import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { AccessibilityInfo, Appearance, Linking } from "react-native";

import type { Region } from "../domain/locale/region";
import type { SystemService } from "../interfaces/services";

function getRegion(): Region {
  const locales = getLocales();
  const [locale] = locales;
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode: locale.regionCode ?? undefined,
    decimalSeparator: locale.decimalSeparator ?? ".",
    groupingSeparator: locale.digitGroupingSeparator ?? ",",
    currency: locale.currencyCode ?? undefined,
    weekStart: calendar.firstWeekday === Weekday.SUNDAY ? 0 : 1,
    uses24HourClock: calendar.uses24hourClock ?? undefined,
  };
}

export const systemService: SystemService = {
  getNow: () => new Date(),
  createId: () => randomUUID(),
  getRegion,
  openSettings: () => Linking.openSettings(),
  applyThemeMode: (mode) =>
    Appearance.setColorScheme(mode === "system" ? "unspecified" : mode),
  moveAccessibilityFocus: (view) =>
    AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
  hideSplashScreen: () => SplashScreen.hide(),
};
