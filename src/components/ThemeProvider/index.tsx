import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { useSettingsStore } from "@/hooks/useStores";
import { ThemeContext, THEMES } from "@/themes";

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeSetting = useSettingsStore((state) => state.theme);
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[themeSetting === "system" ? systemThemeName : themeSetting];

  // The native root view shows during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
