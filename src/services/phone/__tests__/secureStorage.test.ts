import * as SecureStore from "expo-secure-store";

import { phoneSecureStorage } from "../secureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test("items are stored for this device only", async () => {
  await phoneSecureStorage.setItem("token", "secret");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("token", "secret", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
