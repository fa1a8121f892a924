import { mockBackButton } from "@test/backButton";
import { choose, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

function renderFreshInstall() {
  return renderApp({
    settings: { hasCompletedOnboarding: false },
    billing: { subscription: "none" },
  });
}

async function completeOnboarding() {
  for (let step = 1; step <= 4; step++) await press("Continue");
}

it("stores the answer to each question", async () => {
  const { stores } = await renderFreshInstall();

  for (const answer of ["Ukulele", /^Low G/, /^Left-handed/, /^Advanced/]) {
    await choose(answer);
    await press("Continue");
  }

  expect(stores.settings.getState()).toMatchObject({
    instrument: "ukulele",
    tuningId: "ukulele-low-g",
    leftHanded: true,
    level: "advanced",
  });
});

it("skips tuning and handedness for the piano", async () => {
  await renderFreshInstall();

  await choose("Piano");
  await press("Continue");

  expect(screen.getByRole("heading", { name: "How much theory?" })).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: "Step 2 of 2" })).toBeOnTheScreen();
});

it("keeps the answer when going back", async () => {
  await renderFreshInstall();
  await choose("Cello");
  await press("Continue");

  await press("Back");

  expect(screen.getByRole("radio", { name: "Cello" })).toBeChecked();
});

it("goes back one step on Android's back button", async () => {
  const pressBackButton = mockBackButton();
  await renderFreshInstall();
  await press("Continue");

  await pressBackButton();

  expect(screen.getByRole("heading", { name: "What do you play?" })).toBeOnTheScreen();
});

it("resets the tuning when the instrument changes", async () => {
  const { stores } = await renderFreshInstall();
  await press("Continue");
  await choose(/^DADGAD/);
  await press("Back");

  await choose("Bass");

  expect(stores.settings.getState().tuningId).toBe("bass-standard");
});

it("previews the chords of the chosen level", async () => {
  await renderFreshInstall();
  await choose("Piano");
  await press("Continue");

  await choose(/^Advanced/);

  expect(screen.getByLabelText(/^G thirteen/)).toBeOnTheScreen();
});

it("does not show again after a relaunch", async () => {
  const { services } = await renderFreshInstall();
  await completeOnboarding();
  screen.unmount();

  await renderApp({ services });

  expect(screen.getByRole("heading", { name: "Songs" })).toBeOnTheScreen();
});

it("offers no plan to a subscriber who reinstalls", async () => {
  await renderApp({
    settings: { hasCompletedOnboarding: false },
    billing: { subscription: "active" },
  });

  await completeOnboarding();

  expect(screen.getByRole("heading", { name: "You have full access" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Start trial" })).toBeNull();
});
