import { mockBackButton } from "@test/backButton";
import { createFakeClipboard } from "@test/fakes/clipboard";
import { enterText, press } from "@test/interactions";
import { advanceTime } from "@test/renderApp";
import { renderSignedInApp, renderSyncApp, setSettingsSyncSwitch } from "@test/sync/renderSyncApp";
import { TEST_EMAIL } from "@test/sync/testDevice";
import { act, screen } from "@testing-library/react-native";

import { SyncError } from "@/lib/sync";

const OTHER_EMAIL = "band@example.com";
// The in-memory server never mails a code with a leading zero.
const WRONG_CODE = "000000";

async function requestCode(email = TEST_EMAIL) {
  await setSettingsSyncSwitch(true);
  await enterText("Email", email);
  await press("Send code");
}

async function openCodeStep(services?: Parameters<typeof renderSyncApp>[0]) {
  const app = await renderSyncApp(services);
  await requestCode();
  return { ...app, code: app.server.getMailedCode(TEST_EMAIL) };
}

function enterCode(text: string) {
  return enterText("Six-digit code", text);
}

async function expectSynced() {
  expect(await screen.findByText("Synced")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Sync" })).toBeChecked();
}

describe("email", () => {
  test("a pasted address is cleaned before it is sent", async () => {
    await renderSyncApp();
    await requestCode(" Writer <Writer@Example.com> ");
    expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
  });

  test("an incomplete address is explained and kept", async () => {
    await renderSyncApp();
    await requestCode("writer@");
    expect(screen.getByRole("alert")).toHaveTextContent(/Enter an email address/);
    expect(screen.getByDisplayValue("writer@")).toBeOnTheScreen();
  });

  test.each([
    [new SyncError("unreachable"), /No connection/],
    [new SyncError("invalidRequest"), /Enter an email address/],
    [new SyncError("serverFailure"), /went wrong on our side/],
    [new SyncError("rateLimited", 61), /Try again in 2 minutes/],
    [new SyncError("rateLimited", 80_000), /Try again in 23 hours/],
  ])("%s reads %s", async (error, message) => {
    const { client } = await renderSyncApp();
    jest.spyOn(client, "requestCode").mockRejectedValue(error);
    await requestCode();
    expect(screen.getByRole("alert")).toHaveTextContent(message);
  });

  test("going back leaves sync off", async () => {
    await renderSyncApp();
    await setSettingsSyncSwitch(true);
    await press("Back");
    expect(await screen.findByText("Sync off")).toBeOnTheScreen();
  });
});

describe("code", () => {
  test("the sixth digit signs in and syncs", async () => {
    await enterCode((await openCodeStep()).code);
    await expectSynced();
  });

  test("the field asks for one-time-code autofill", async () => {
    await openCodeStep();
    expect(screen.getByLabelText("Six-digit code")).toHaveProp("autoComplete", "one-time-code");
  });

  test("a code pasted after some digits replaces them", async () => {
    const { code } = await openCodeStep();
    await enterCode("00");
    await enterCode(`00${code}`);
    await expectSynced();
  });

  test("Paste finds the code in the mail's text", async () => {
    const clipboard = createFakeClipboard("");
    const { code } = await openCodeStep({ clipboard });
    jest.spyOn(clipboard, "readText").mockResolvedValue(`Valid for 10 minutes: ${code}`);
    await press("Paste code");
    await expectSynced();
  });

  test("Paste says when the clipboard holds no code", async () => {
    await openCodeStep({ clipboard: createFakeClipboard("C Am F G7") });
    await press("Paste code");
    expect(await screen.findByText(/no code to paste/)).toBeOnTheScreen();
  });

  test("an incomplete code is explained", async () => {
    await openCodeStep();
    await enterCode("123");
    await press("Sign in");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter all six digits.");
  });

  test("a wrong code is explained", async () => {
    await openCodeStep();
    await enterCode(WRONG_CODE);
    expect(screen.getByRole("alert")).toHaveTextContent(/wrong or has expired/);
  });

  test("a digit typed after a wrong code starts a new one", async () => {
    await openCodeStep();
    await enterCode(WRONG_CODE);
    await enterCode(`${WRONG_CODE}7`);
    expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("7");
  });

  test("the fifth wrong try asks for a new code", async () => {
    await openCodeStep();
    for (const digit of "12345") await enterCode(`00000${digit}`);
    expect(screen.getByRole("alert")).toHaveTextContent(/Too many tries with this code/);
  });

  test("a code entered offline can be sent again without retyping", async () => {
    const { client, code } = await openCodeStep();
    client.setOnline(false);
    await enterCode(code);
    client.setOnline(true);
    await press("Sign in");
    await expectSynced();
  });

  test("resending waits for the countdown", async () => {
    await openCodeStep();
    await advanceTime(10_000);
    expect(screen.getByText(/^New code in 2\d s$/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();
  });

  test("a resent code signs in", async () => {
    const { server } = await openCodeStep();
    const requestSpy = jest.spyOn(server, "requestCode");
    await advanceTime(31_000);
    await press("Send a new code");
    await enterCode(server.getMailedCode(TEST_EMAIL));
    expect(requestSpy).toHaveBeenCalledTimes(1);
    await expectSynced();
  });

  test("Back returns to the typed address", async () => {
    await openCodeStep();
    await press("Back");
    expect(screen.getByDisplayValue(TEST_EMAIL)).toBeOnTheScreen();
  });

  test("Android's back button returns to the typed address", async () => {
    const pressBackButton = mockBackButton();
    await openCodeStep();
    await pressBackButton();
    expect(screen.getByDisplayValue(TEST_EMAIL)).toBeOnTheScreen();
  });

  test("a token that cannot be stored is reported", async () => {
    const { services, code } = await openCodeStep();
    services.secureStorage.failsWrites = true;
    await enterCode(code);
    expect(await screen.findByText(/Couldn't save that on this device/)).toBeOnTheScreen();
  });
});

describe("a different account", () => {
  async function verifyOtherAccount() {
    const { server, stores } = await renderSignedInApp();
    await act(() => stores.sync.getState().signOut());
    await requestCode(OTHER_EMAIL);
    await enterCode(server.getMailedCode(OTHER_EMAIL));
    return {
      server,
      countSongs: () => server.listSongs(server.createSession(OTHER_EMAIL).token).length,
    };
  }

  test("receives the songs after a confirmation", async () => {
    const { countSongs } = await verifyOtherAccount();
    await press("Copy songs and sync");
    await expectSynced();
    expect(countSongs()).toBe(1);
  });

  test("receives nothing when the user declines", async () => {
    const { countSongs } = await verifyOtherAccount();
    await press("Keep sync off");
    await advanceTime(60_000);
    expect(screen.getByText("Sync off")).toBeOnTheScreen();
    expect(countSongs()).toBe(0);
  });

  test("has its session ended by Android's back button", async () => {
    const pressBackButton = mockBackButton();
    const { server } = await verifyOtherAccount();
    const endSession = jest.spyOn(server, "endSession");
    await pressBackButton();
    expect(endSession).toHaveBeenCalledTimes(1);
    expect(screen.getByText("Sync off")).toBeOnTheScreen();
  });
});
