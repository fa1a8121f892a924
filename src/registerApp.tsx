import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { App } from "./App";
import type { Services } from "./services";

/** Starts the app. The splash screen stays until `App` has loaded its fonts and stored state. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services}>{overlay}</App>);
}
