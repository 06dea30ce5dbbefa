import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { type ReactNode, useLayoutEffect, useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { type MD3Theme, PaperProvider, useTheme } from "react-native-paper";

import type { ThemeMode } from "../domain/settings/preferences";
import { createPaperOverrides } from "../theme/libraryThemes";
import { type ColorScheme, type Palette, PALETTES } from "../theme/tokens";
import { createRequiredContext } from "./createRequiredContext";
import { useServices } from "./servicesContext";

const [SchemeContext, useScheme] =
  createRequiredContext<ColorScheme>("SchemeContext");

export { useScheme };

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

export function AppearanceProvider({
  mode,
  children,
}: {
  mode: ThemeMode;
  children: ReactNode;
}) {
  const { system } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = mode === "system" ? systemScheme : mode;
  // Importing Paper's base themes would bundle all of Paper; useTheme merges onto the default one.
  const paperTheme = useTheme<MD3Theme>(
    useMemo(() => createPaperOverrides(scheme), [scheme]),
  );
  const colorVariables = useMemo(() => vars(PALETTES[scheme]), [scheme]);

  useLayoutEffect(() => system.applyThemeMode(mode), [system, mode]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <View className="flex-1" style={colorVariables}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </View>
    </SchemeContext>
  );
}
