import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from "@react-navigation/native";

import { type ColorScheme, PALETTES } from "./tokens";

export function createPaperOverrides(scheme: ColorScheme) {
  const palette = PALETTES[scheme];
  return {
    dark: scheme === "dark",
    colors: {
      // Paper outlines a focused field in `primary`, where red would read as an error.
      primary: palette.ink,
      onPrimary: palette.page,
      background: palette.field,
      surface: palette.card,
      surfaceVariant: palette.line,
      onSurface: palette.ink,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      error: palette.actionText,
      backdrop: palette.backdrop,
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const palette = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: {
      primary: palette.actionText,
      background: palette.page,
      card: palette.page,
      text: palette.ink,
      border: palette.line,
      notification: palette.action,
    },
  };
}
