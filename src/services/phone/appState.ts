import { AppState } from "react-native";

import type { AppStateService } from "../appState";

export const phoneAppState: AppStateService = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (status) => {
      // iOS reports "inactive" under Control Centre and system dialogs, while the app stays visible.
      if (status !== "inactive") listener(status === "active");
    });
    return () => subscription.remove();
  },
};
