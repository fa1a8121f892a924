import { renderScale } from "@test/instruments/scaleScreens";
import { screen, within } from "@testing-library/react-native";

const LOW_STRING_FRETS = [0, 2, 4, 5, 7, 9, 11];

it("in the colour-blind theme, gives the root and each degree a shape of its own", async () => {
  await renderScale("E", "Major", { settings: { theme: "colourblind" } });

  const outlines = LOW_STRING_FRETS.map((fret) => {
    const position = fret === 0 ? "open" : `fret ${fret}`;
    const marker = screen.getByLabelText(new RegExp(`string 6, ${position}$`));
    return within(marker).getByTestId("degree-shape").props.d;
  });

  expect(new Set(outlines).size).toBe(7);
});
