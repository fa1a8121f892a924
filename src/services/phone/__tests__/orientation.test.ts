import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Dimensions } from "react-native";

import { phoneOrientation } from "../orientation";

jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  lockAsync: jest.fn(async () => undefined),
}));

function setScreenSize(width: number, height: number) {
  jest.spyOn(Dimensions, "get").mockReturnValue({ width, height, scale: 2, fontScale: 1 });
}

it("locks to either landscape side", () => {
  phoneOrientation.lockLandscape();
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
});

it("returns a phone to portrait", () => {
  setScreenSize(844, 390);
  phoneOrientation.restoreDefault();
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
});

it("lets a tablet rotate freely", () => {
  setScreenSize(1280, 800);
  phoneOrientation.restoreDefault();
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.DEFAULT);
});
