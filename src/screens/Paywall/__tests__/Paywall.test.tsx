import type { FakeBillingState } from "@dev/fakeBillingState";
import { choose, press } from "@test/interactions";
import { advanceTime, renderApp } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

const SLOW_RESPONSE_MS = 3000;

/** Reaches the Paywall by asking for a second song in limited mode. */
async function openPaywall(
  billing: Partial<FakeBillingState> = {},
  serverUrl: string | null = null,
) {
  const app = await renderApp({
    songs: [createSong("C | G")],
    billing: { subscription: "none", ...billing },
    services: { serverUrl },
  });
  await press("New song");
  return app;
}

function findResumedAction() {
  return screen.findByRole("button", { name: /^Blank song/ });
}

describe("when billing succeeds", () => {
  it("shows each plan with its price and trial length", async () => {
    await openPaywall();

    expect(screen.getByRole("radio", { name: /^Monthly, .*3.99.*7 days free/ })).toBeChecked();
    expect(screen.getByRole("radio", { name: /^Yearly, .*24.99.*2.08/ })).not.toBeChecked();
  });

  it("says why it opened", async () => {
    await openPaywall();

    expect(screen.getByText("Limited mode holds one song.")).toBeOnTheScreen();
  });

  it("resumes the blocked action after the trial starts", async () => {
    await openPaywall();

    await press("Start trial");

    expect(await findResumedAction()).toBeOnTheScreen();
  });

  it("subscribes to the chosen plan, without calling it a trial", async () => {
    const { stores } = await openPaywall();

    await choose(/^Yearly/);
    await press("Subscribe");

    expect(stores.entitlement.getState().status).toBe("subscribed");
  });

  it.each(["Continue limited", "Close"])("drops the blocked action on %s", async (buttonName) => {
    const { stores } = await openPaywall();

    await press(buttonName);

    expect(stores.entitlement.getState().blockedRequest).toBeNull();
    expect(screen.queryByRole("button", { name: /^Blank song/ })).toBeNull();
  });

  it("resumes the blocked action after a restore", async () => {
    await openPaywall({ subscription: "restorable" });

    await press("Restore");

    expect(await findResumedAction()).toBeOnTheScreen();
  });

  it("says when there is nothing to restore", async () => {
    await openPaywall();

    await press("Restore");

    expect(screen.getByText(/no trial or subscription to restore/)).toBeOnTheScreen();
  });

  it("closes by itself when the plan turns out to be active", async () => {
    const { services } = await renderApp({
      songs: [createSong("C")],
      billing: { subscription: "expired" },
    });
    await services.billing.updateState({ subscription: "active" });

    await press("New song");

    expect(await findResumedAction()).toBeOnTheScreen();
  });
});

describe("when billing is slow", () => {
  it("shows that the plans are loading", async () => {
    await openPaywall({ behaviour: "slow" });

    expect(screen.getByRole("progressbar", { name: "Loading plans" })).toBeOnTheScreen();
  });

  it("shows that the trial is starting", async () => {
    await openPaywall({ behaviour: "slow" });
    await advanceTime(SLOW_RESPONSE_MS);

    await press("Start trial");

    expect(screen.getByRole("button", { name: "Start trial" })).toBeBusy();
  });

  it("starts one trial on a double tap", async () => {
    const { services } = await openPaywall({ behaviour: "slow" });
    await advanceTime(SLOW_RESPONSE_MS);
    const startTrial = jest.spyOn(services.billing, "startTrial");
    const button = screen.getByRole("button", { name: "Start trial" });

    // One batch, so that the second tap arrives before the button has re-rendered as busy.
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(SLOW_RESPONSE_MS);

    expect(startTrial).toHaveBeenCalledTimes(1);
  });
});

describe("when billing refuses", () => {
  it("shows the refusal inline", async () => {
    await openPaywall({ behaviour: "refuse" });

    await press("Start trial");

    expect(screen.getByRole("alert")).toHaveTextContent(/declined, and nothing was charged/);
  });

  it("retries the plan that is selected now, not the one that was refused", async () => {
    const { services, stores } = await openPaywall({ behaviour: "refuse" });
    await choose(/^Yearly/);
    await press("Subscribe");
    await services.billing.updateState({ behaviour: "succeed" });

    await choose(/^Monthly/);
    await press("Retry");

    expect(stores.entitlement.getState().status).toBe("trial");
  });

  it("starts the trial on Retry", async () => {
    const { services } = await openPaywall({ behaviour: "refuse" });
    await press("Start trial");
    await services.billing.updateState({ behaviour: "succeed" });

    await press("Retry");

    expect(await findResumedAction()).toBeOnTheScreen();
  });
});

describe("when billing is unreachable", () => {
  it("loads the plans on Retry", async () => {
    const { services } = await openPaywall({ behaviour: "unreachable" });
    await services.billing.updateState({ behaviour: "succeed" });

    await press("Retry");

    expect(screen.getByRole("radio", { name: /^Monthly/ })).toBeOnTheScreen();
  });

  it("finds an existing subscription on Retry", async () => {
    const { services } = await openPaywall({ behaviour: "unreachable", subscription: "active" });
    await services.billing.updateState({ behaviour: "succeed" });

    await press("Retry");

    expect(await findResumedAction()).toBeOnTheScreen();
  });

  it("shows a failed purchase inline", async () => {
    const { services } = await openPaywall();
    await services.billing.updateState({ behaviour: "unreachable" });

    await press("Start trial");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't get through/);
  });
});

describe("legal links", () => {
  it("open the server's page", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValueOnce(true);
    await openPaywall({}, "https://sync.example");

    await press("Terms of use", "link");

    expect(openUrl).toHaveBeenCalledWith("https://sync.example/terms");
  });

  it("show the text in the app when there is no server", async () => {
    await openPaywall();

    await press("Privacy", "link");

    expect(await screen.findByText(/no adverts, analytics or trackers/)).toBeOnTheScreen();
  });

  it("show the text in the app when the page cannot be opened", async () => {
    jest.spyOn(Linking, "openURL").mockRejectedValueOnce(new Error("No browser"));
    await openPaywall({}, "https://sync.example");

    await press("Terms of use", "link");

    expect(await screen.findByText(/You keep every right/)).toBeOnTheScreen();
  });
});
