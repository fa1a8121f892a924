import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect } from "react";

import { SheetHost } from "@/components/ui";
import { useServices } from "@/hooks/useStores";
import { useTheme } from "@/themes";

import { RootStack } from "./RootStack";

/** `children` are app-wide overlays, which may navigate and open sheets. */
export function AppNavigation({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const { orientation } = useServices();

  // The config's `initialOrientation` applies to neither Android nor Expo Go.
  useEffect(() => orientation.restoreDefault(), [orientation]);

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetHost>
        <RootStack />
        {children}
      </SheetHost>
    </NavigationContainer>
  );
}
