import { openTab, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

async function openAbout() {
  await renderApp();
  await openTab("Settings");
  await press("About");
}

it("credits both sources of the chord statistics", async () => {
  await openAbout();

  expect(screen.getByText(/McGill Billboard Project.*ChoCo/)).toBeOnTheScreen();
});

it.each([
  [/^Typeface/, /SIL OPEN FONT LICENSE/],
  [/^Instrument sounds/, /Copyright © 2000-2002, 2008 Frank Wen/],
  [/^Icons/, /Lucide Icons and Contributors/],
  [/^zustand/, /Paul Henschel/],
])("opens the licence of %s", async (rowName, expectedText) => {
  await openAbout();

  await press(rowName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
