import boldFont from "@assets/fonts/InterChords-Bold.ttf";
import mediumFont from "@assets/fonts/InterChords-Medium.ttf";
import regularFont from "@assets/fonts/InterChords-Regular.ttf";
import semiboldFont from "@assets/fonts/InterChords-SemiBold.ttf";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useCallback, useEffect, useState } from "react";

import { loadStores, type Stores } from "@/stores";
import { fonts } from "@/themes";

const FONT_ASSETS = {
  [fonts.regular]: regularFont,
  [fonts.medium]: mediumFont,
  [fonts.semibold]: semiboldFont,
  [fonts.bold]: boldFont,
};

type StartupStatus = "loading" | "ready" | "failed";

/** Loads the fonts and the stored state, and keeps the splash screen up until both are done. */
export function useStartup(stores: Stores): { status: StartupStatus; retry: () => void } {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [storeStatus, setStoreStatus] = useState<StartupStatus>("loading");
  const status = areFontsLoaded || fontError ? storeStatus : "loading";

  const load = useCallback(() => {
    loadStores(stores).then(
      () => setStoreStatus("ready"),
      () => setStoreStatus("failed"),
    );
  }, [stores]);

  useEffect(load, [load]);
  useEffect(() => {
    if (status !== "loading") hideSplashScreen();
  }, [status]);

  return { status, retry: load };
}
