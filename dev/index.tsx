import { Platform } from "react-native";

import { createSyncClient } from "@/api/syncClient";
import { registerApp } from "@/registerApp";
import { createPhoneServices } from "@/services/phone";

import { DevPanel } from "./DevPanel";
import { createFakeBilling } from "./fakeBilling";
import { getDevServerUrl } from "./serverUrl";
import { createBrowserStandIns } from "./standIns";
import { audibleVolume } from "./standIns/volume";

const deviceServices = {
  ...createPhoneServices(),
  ...(Platform.OS === "web" && createBrowserStandIns()),
};
const billing = createFakeBilling(deviceServices);
const serverUrl = getDevServerUrl();

registerApp(
  {
    ...deviceServices,
    billing,
    serverUrl,
    syncClient: createSyncClient(serverUrl),
    volume: audibleVolume,
  },
  <DevPanel billing={billing} />,
);
