import { renderScaleList, searchScales } from "@test/instruments/scaleScreens";
import { choose, press } from "@test/interactions";
import { screen } from "@testing-library/react-native";

import { SCALE_CATEGORIES } from "@/lib/scales";
import { LEVELS } from "@/stores/settings";

import { CATEGORIES_BY_LEVEL } from "../sections";

it("spells each scale on the selected key's tonic", async () => {
  await renderScaleList("E");
  expect(screen.getByLabelText("Minor pentatonic, E G A B D")).toBeOnTheScreen();
});

it.each([
  ["beginner", "Essentials"],
  ["advanced", "Jazz"],
] as const)("for the %s level starts with %s", async (level, expected) => {
  await renderScaleList("C", { settings: { level } });
  expect(screen.getAllByRole("heading")[1]).toHaveTextContent(expected);
});

it.each(LEVELS)("lists every category for the %s level", (level) => {
  expect([...CATEGORIES_BY_LEVEL[level]].sort()).toEqual([...SCALE_CATEGORIES].sort());
});

it("filters by category", async () => {
  await renderScaleList("C");
  await choose("World");
  expect(screen.getByText("Hungarian minor")).toBeOnTheScreen();
  expect(screen.queryByText("Natural minor")).toBeNull();
});

it("shows the alias that a search matched", async () => {
  await renderScaleList("A");
  await searchScales("aeolian");
  expect(
    screen.getByLabelText("Natural minor, Also called Aeolian, A B C D E F G"),
  ).toBeOnTheScreen();
});

it("takes the root from a query that starts with one", async () => {
  await renderScaleList("C");
  await searchScales("f# dorian");
  expect(screen.getByLabelText("Root F sharp")).toBeOnTheScreen();
});

it("leads from a search with no results back to all scales", async () => {
  await renderScaleList("C");
  await choose("Jazz");
  await searchScales("polka");
  expect(screen.getByText("No scales found")).toBeOnTheScreen();

  await press("Show all scales");
  expect(screen.getByText("Natural minor")).toBeOnTheScreen();
});

it("offers the matches that the category filter hides", async () => {
  await renderScaleList("C");
  await choose("Jazz");
  await searchScales("hirajoshi");
  await press("Search all scales");
  expect(screen.getByText("Hirajōshi")).toBeOnTheScreen();
});

it("names a black-key root to suit each scale", async () => {
  await renderScaleList("C");
  await press("Root C");
  await choose("C sharp or D flat");
  expect(screen.getByLabelText(/^Major, D flat E flat F/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Natural minor, C sharp D sharp E/)).toBeOnTheScreen();
});

it("uses the other name of a black key on request", async () => {
  await renderScaleList("Db");
  await press("Root D flat");
  await choose("C sharp");
  expect(screen.getByLabelText(/^Major, C sharp D sharp E sharp/)).toBeOnTheScreen();
});
