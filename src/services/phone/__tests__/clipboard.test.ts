import { getStringAsync } from "expo-clipboard";

import { phoneClipboard } from "../clipboard";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

test("reads the clipboard's text", async () => {
  jest.mocked(getStringAsync).mockResolvedValue("C G Am F");
  expect(await phoneClipboard.readText()).toBe("C G Am F");
});

test("reads an inaccessible clipboard as empty", async () => {
  jest.mocked(getStringAsync).mockRejectedValue(new Error("Clipboard service is unavailable"));
  expect(await phoneClipboard.readText()).toBe("");
});
