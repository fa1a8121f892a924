import { render, screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";

import { AppText } from "..";

function renderOnAndroid(fontScale: number) {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);
  render(
    <AppText maxFontSizeMultiplier={1.5} style={{ fontSize: 10, lineHeight: 14 }}>
      Verse
    </AppText>,
  );
  return screen.getByText("Verse");
}

afterEach(() => jest.restoreAllMocks());

it("caps the line height with the font size on Android", () => {
  const text = renderOnAndroid(2);
  expect(text).toHaveProp("allowFontScaling", false);
  expect(text).toHaveStyle({ fontSize: 15, lineHeight: 21 });
});

it("leaves scaling to the system below the cap", () => {
  const text = renderOnAndroid(1.3);
  expect(text).toHaveProp("allowFontScaling", true);
  expect(text).toHaveStyle({ fontSize: 10, lineHeight: 14 });
});
