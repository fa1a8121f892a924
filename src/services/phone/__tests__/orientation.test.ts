import { lockAsync, OrientationLock } from "expo-screen-orientation";

import { phoneOrientation } from "../orientation";

jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  lockAsync: jest.fn(async () => undefined),
}));

it("locks to either landscape side", () => {
  phoneOrientation.lockLandscape();
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
});

it("returns a phone to portrait", () => {
  phoneOrientation.restoreDefault();
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
});
