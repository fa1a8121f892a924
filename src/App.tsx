import { type ReactElement, type ReactNode, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { AccessPrompt } from "@/components/AccessPrompt";
import { PlaybackEffects } from "@/components/PlaybackEffects";
import { SaveErrorToast } from "@/components/SaveErrorNotice";
import { ThemeProvider } from "@/components/ThemeProvider";
import { ToastHost } from "@/components/ui";
import { useStartup } from "@/hooks/useStartup";
import { AppDependenciesContext } from "@/hooks/useStores";
import { i18n } from "@/locales";
import { AppNavigation } from "@/navigation/AppNavigation";
import { FailureScreen } from "@/screens/Failure";
import { ErrorBoundary } from "@/screens/Failure/ErrorBoundary";
import type { Services } from "@/services";
import { createStores } from "@/stores";

type AppProps = {
  services: Services;
  /** An entry point's own overlays, rendered inside the app's providers. */
  children?: ReactNode;
};

export function App({ services, children }: AppProps): ReactElement {
  const [dependencies] = useState(() => ({ services, stores: createStores(services) }));
  const { status, retry } = useStartup(dependencies.stores);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <AppDependenciesContext value={dependencies}>
            <ThemeProvider>
              {status === "failed" && <FailureScreen kind="startupFailure" onRetry={retry} />}
              {status === "ready" && (
                <ErrorBoundary>
                  <AppNavigation>
                    <AccessPrompt />
                    <SaveErrorToast />
                    <PlaybackEffects />
                    {children}
                  </AppNavigation>
                </ErrorBoundary>
              )}
              <ToastHost />
            </ThemeProvider>
          </AppDependenciesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
