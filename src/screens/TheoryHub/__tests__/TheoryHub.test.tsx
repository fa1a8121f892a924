import { choose, openTab, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { toKey } from "@test/songs/createSong";
import { screen } from "@testing-library/react-native";

it("opens a card and returns to the grid", async () => {
  await renderApp();
  await openTab("Theory");

  await press(/^Intervals/);
  await press("Back");

  expect(screen.getByRole("heading", { name: "Theory" })).toBeOnTheScreen();
});

it("changes the key that the Circle shares", async () => {
  const { stores } = await renderApp();
  await openTab("Theory");

  await press("Key C major");
  await choose("A major");

  expect(stores.selection.getState().key).toEqual(toKey("A"));
});
