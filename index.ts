import { createReleaseSyncClient } from "@/api/syncClient";
import { registerApp } from "@/registerApp";
import { createPhoneServices } from "@/services/phone";
import { DeviceTrialBilling } from "@/services/phone/deviceTrialBilling";
import { phoneVolume } from "@/services/phone/volume";

const phoneServices = createPhoneServices();
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const syncClient = createReleaseSyncClient(serverUrl);

registerApp({
  ...phoneServices,
  billing: new DeviceTrialBilling(phoneServices),
  serverUrl: syncClient && serverUrl ? serverUrl.replace(/\/+$/, "") : null,
  syncClient,
  volume: phoneVolume,
});
