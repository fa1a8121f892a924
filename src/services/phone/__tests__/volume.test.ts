import { getVolume } from "react-native-volume-manager";

import { phoneVolume } from "../volume";

jest.mock("react-native-volume-manager", () => ({ getVolume: jest.fn() }));

it.each([
  [0, true],
  [0.0625, false],
])("at volume %d, isMuted resolves to %s", async (volume, expected) => {
  jest.mocked(getVolume).mockResolvedValue({ volume });
  expect(await phoneVolume.isMuted()).toBe(expected);
});
