import { renderScale } from "@test/instruments/scaleScreens";
import { OPEN_E_MINOR, toTuningItems } from "@test/instruments/tunings";
import { enterText, press } from "@test/interactions";
import type { RenderedApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

async function renderEditor(buttonName: string): Promise<RenderedApp> {
  const app = await renderScale("E", "Minor pentatonic", {
    settings: { tuningId: OPEN_E_MINOR.id },
    storageItems: toTuningItems(OPEN_E_MINOR),
  });
  await press("Tuning Open E minor");
  await press(buttonName);
  return app;
}

it("saves and selects a new tuning", async () => {
  await renderEditor("New tuning");
  await enterText("Name", "  Low   drone ");
  await press("Lower string 6");
  await press("Save");
  expect(screen.getByLabelText("Tuning Low drone")).toBeOnTheScreen();
  expect(screen.getByLabelText("E, root, string 6, fret 1")).toBeOnTheScreen();
});

it("adds a string to an existing tuning", async () => {
  await renderEditor("Edit Open E minor");
  await press("Add low string");
  await press("Save");
  expect(screen.getByLabelText("B, 5, string 7, open")).toBeOnTheScreen();
});

it.each([
  ["", "Give this tuning a name."],
  ["dadgad", "Another tuning already has this name."],
])("refuses the name %p", async (name, expected) => {
  await renderEditor("New tuning");
  await enterText("Name", name);
  await press("Save");
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("keeps the draft when the save fails", async () => {
  const { services } = await renderEditor("New tuning");
  await enterText("Name", "Drone");
  services.storage.failsWrites = true;
  await press("Save");
  expect(screen.getByText(/^Couldn't save this change/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Drone")).toBeOnTheScreen();
});

it("asks before discarding changes", async () => {
  await renderEditor("New tuning");
  await enterText("Name", "Drone");
  await press("Close");
  await press("Keep editing");
  expect(screen.getByDisplayValue("Drone")).toBeOnTheScreen();
});

it("returns to standard tuning when the selected one is deleted", async () => {
  await renderEditor("Edit Open E minor");
  await press("Delete tuning");
  await press("Delete");
  expect(screen.queryByText("Open E minor")).toBeNull();
  expect(screen.getByRole("radio", { name: /^Standard:/ })).toBeChecked();
});
