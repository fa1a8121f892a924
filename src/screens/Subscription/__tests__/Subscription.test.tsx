import type { FakeBillingState } from "@dev/fakeBillingState";
import { openTab, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

async function openSubscription(billing: Partial<FakeBillingState>) {
  const app = await renderApp({ billing });
  await openTab("Settings");
  await press(/^Subscription/);
  return app;
}

it("shows when a trial ends", async () => {
  await openSubscription({ subscription: "trial" });

  expect(screen.getByText(/^Until 2[23] January 2026$/)).toBeOnTheScreen();
});

it("returns here from the Paywall after a trial starts", async () => {
  await openSubscription({ subscription: "none" });

  await press("See full access");
  await press("Start trial");

  expect(screen.getByText("Free trial")).toBeOnTheScreen();
});

it("restores a subscription", async () => {
  await openSubscription({ subscription: "restorable" });

  await press("Restore");

  expect(screen.getByText("Full access")).toBeOnTheScreen();
});

it("says when Manage has nothing to open", async () => {
  await openSubscription({ subscription: "active" });

  await press("Manage");

  expect(screen.getByText(/^Nothing is billed/)).toBeOnTheScreen();
});

it.each(["Manage", "Restore"])(
  "shows an error when %s cannot reach billing",
  async (buttonName) => {
    await openSubscription({ behaviour: "unreachable" });

    await press(buttonName);

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't get through/);
  },
);
