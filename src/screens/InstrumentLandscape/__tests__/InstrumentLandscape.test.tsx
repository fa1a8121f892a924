import { createFakeOrientation } from "@test/fakes/orientation";
import { getMarkerFrame, renderScale } from "@test/instruments/scaleScreens";
import { press } from "@test/interactions";
import { fireEvent, screen } from "@testing-library/react-native";

it("is in landscape only while it is open", async () => {
  const orientation = createFakeOrientation();
  await renderScale("E", "Minor pentatonic", { services: { orientation } });

  await press("Full screen");
  expect(orientation.isLandscape).toBe(true);

  await press("Leave full screen");
  expect(orientation.isLandscape).toBe(false);
});

it("fits the twelfth fret on the narrowest phone", async () => {
  const viewportWidth = 568;
  await renderScale("E", "Minor pentatonic");
  await press("Full screen");
  fireEvent(screen.getByLabelText("Guitar: E, G, A, B, D"), "layout", {
    nativeEvent: { layout: { width: viewportWidth, height: 240 } },
  });

  const { left, width } = getMarkerFrame("E, root, string 6, fret 12");
  expect(left + width).toBeLessThanOrEqual(viewportWidth);
});
