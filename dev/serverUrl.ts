import Constants from "expo-constants";

import { SERVER_URL_STORAGE_KEY } from "./storageKeys";

const DEV_SERVER_PORT = 8080;

/** A phone reaches the dev server on the host that served its bundle, not on localhost. */
export function getDevServerUrl(): string {
  const configuredUrl =
    globalThis.localStorage?.getItem(SERVER_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_SERVER_URL;
  const bundleHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? globalThis.location.hostname;
  return configuredUrl ?? `http://${bundleHost}:${DEV_SERVER_PORT}`;
}
