import type { NavigatorScreenParams } from "@react-navigation/native";

import type { TheoryCardId } from "@/lib/theoryCards";

export type ScalesStackParams = {
  ScaleList: undefined;
  InstrumentView: { scaleId: string };
};

export type TheoryStackParams = {
  TheoryHub: undefined;
  TheoryCard: { cardId: TheoryCardId };
};

export type SettingsStackParams = {
  SettingsHome: undefined;
  Subscription: undefined;
  SyncAccount: undefined;
  About: undefined;
};

export type TabParams = {
  Songs: undefined;
  Circle: undefined;
  Scales: NavigatorScreenParams<ScalesStackParams> | undefined;
  Theory: NavigatorScreenParams<TheoryStackParams> | undefined;
  Settings: NavigatorScreenParams<SettingsStackParams> | undefined;
};

export type RootStackParams = {
  Onboarding: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  Paywall: undefined;
  SongEditor: { songId: string };
  TemplatePicker: undefined;
  /** With params, the text replaces that section; without, it becomes a new song. */
  ChartImport: { songId: string; sectionId: string } | undefined;
  Connections: { songId: string; sectionId?: string };
  InstrumentLandscape: { scaleId: string };
  SignIn: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
