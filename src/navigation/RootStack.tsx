import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useStores } from "@/hooks/useStores";
import { ChartImportScreen } from "@/screens/ChartImport";
import { ConnectionsScreen } from "@/screens/Connections";
import { InstrumentLandscapeScreen } from "@/screens/InstrumentLandscape";
import { OnboardingScreen } from "@/screens/Onboarding";
import { PaywallScreen } from "@/screens/Paywall";
import { SignInScreen } from "@/screens/SignIn";
import { SongEditorScreen } from "@/screens/SongEditor";
import { TemplatePickerScreen } from "@/screens/TemplatePicker";

import { HomeTabs } from "./HomeTabs";
import type { RootStackParams } from "./routes";

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack(): ReactElement {
  const { hasCompletedOnboarding } = useStores().settings.getState();
  return (
    <Stack.Navigator
      initialRouteName={hasCompletedOnboarding ? "Home" : "Onboarding"}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="SongEditor" component={SongEditorScreen} />
      <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
      <Stack.Screen name="ChartImport" component={ChartImportScreen} />
      <Stack.Screen name="Connections" component={ConnectionsScreen} />
      <Stack.Screen
        name="InstrumentLandscape"
        component={InstrumentLandscapeScreen}
        // From iOS 26 a swipe anywhere goes back, which a slide along the fretboard would trigger.
        options={{ animation: "fade", gestureEnabled: false }}
      />
      {/* Not native modals: those would cover the app's sheets and toasts. */}
      <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
