import { press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

it("shows the empty song list after onboarding and skipping the Paywall", async () => {
  await renderApp({
    settings: { hasCompletedOnboarding: false },
    billing: { subscription: "none" },
  });

  for (let step = 1; step <= 4; step++) await press("Continue");
  await press("Continue limited");

  expect(await screen.findByRole("heading", { name: "No songs yet" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create song" })).toBeOnTheScreen();
});
