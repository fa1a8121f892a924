import { getMarkerFrame, renderScale } from "@test/instruments/scaleScreens";
import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

it("for a left-handed guitarist, draws the low E string at the bottom and the nut on the right", async () => {
  await renderScale("E", "Minor pentatonic", { settings: { leftHanded: true } });

  const openLowE = getMarkerFrame("E, root, string 6, open");
  const openStringTops = screen
    .getAllByLabelText(/, open$/)
    .map(({ props }) => StyleSheet.flatten(props.style).top);
  const frettedLefts = screen
    .getAllByLabelText(/, fret \d+$/)
    .map(({ props }) => StyleSheet.flatten(props.style).left);
  const nut = StyleSheet.flatten(
    screen.getByTestId("nut", { includeHiddenElements: true }).props.style,
  );

  expect(openLowE.top).toBe(Math.max(...openStringTops));
  expect(nut.left).toBeGreaterThan(Math.max(...frettedLefts));
});
