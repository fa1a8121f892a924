import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { AboutScreen } from "@/screens/About";
import { CircleScreen } from "@/screens/Circle";
import { InstrumentViewScreen } from "@/screens/InstrumentView";
import { ScaleListScreen } from "@/screens/ScaleList";
import { SettingsHomeScreen } from "@/screens/SettingsHome";
import { SongListScreen } from "@/screens/SongList";
import { SubscriptionScreen } from "@/screens/Subscription";
import { SyncAccountScreen } from "@/screens/SyncAccount";
import { TheoryCardScreen } from "@/screens/TheoryCard";
import { TheoryHubScreen } from "@/screens/TheoryHub";

import { FloatingTabBar } from "./FloatingTabBar";
import type {
  ScalesStackParams,
  SettingsStackParams,
  TabParams,
  TheoryStackParams,
} from "./routes";

const Tabs = createBottomTabNavigator<TabParams>();
const ScalesStack = createNativeStackNavigator<ScalesStackParams>();
const TheoryStack = createNativeStackNavigator<TheoryStackParams>();
const SettingsStack = createNativeStackNavigator<SettingsStackParams>();

const SCREEN_OPTIONS = { headerShown: false };

function ScalesTab(): ReactElement {
  return (
    <ScalesStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <ScalesStack.Screen name="ScaleList" component={ScaleListScreen} />
      <ScalesStack.Screen name="InstrumentView" component={InstrumentViewScreen} />
    </ScalesStack.Navigator>
  );
}

function TheoryTab(): ReactElement {
  return (
    <TheoryStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <TheoryStack.Screen name="TheoryHub" component={TheoryHubScreen} />
      <TheoryStack.Screen name="TheoryCard" component={TheoryCardScreen} />
    </TheoryStack.Navigator>
  );
}

function SettingsTab(): ReactElement {
  return (
    <SettingsStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <SettingsStack.Screen name="SettingsHome" component={SettingsHomeScreen} />
      <SettingsStack.Screen name="Subscription" component={SubscriptionScreen} />
      <SettingsStack.Screen name="SyncAccount" component={SyncAccountScreen} />
      <SettingsStack.Screen name="About" component={AboutScreen} />
    </SettingsStack.Navigator>
  );
}

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Songs" component={SongListScreen} />
      <Tabs.Screen name="Circle" component={CircleScreen} />
      <Tabs.Screen name="Scales" component={ScalesTab} />
      <Tabs.Screen name="Theory" component={TheoryTab} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}
