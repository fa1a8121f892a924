import type { Page } from "@playwright/test";

import { exposeReactProps } from "./reactProps";

/** Makes `useWindowDimensions` report `fontScale`, which react-native-web fixes at 1. */
export async function overrideFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route(/\.bundle\?/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll("fontScale: 1,", `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}

/** Scales text as a phone's font-size setting does, which react-native-web does not implement. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await exposeReactProps(page);
  await page.evaluate((scale) => {
    const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea');
    const resizes = [...elements].map((element) => {
      const { allowFontScaling = true, maxFontSizeMultiplier = 1 } =
        window.findReactProps(element, "maxFontSizeMultiplier") ?? {};
      const factor = allowFontScaling ? Math.min(scale, Number(maxFontSizeMultiplier)) : 1;
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: `${parseFloat(fontSize) * factor}px`,
        lineHeight: lineHeight === "normal" ? lineHeight : `${parseFloat(lineHeight) * factor}px`,
      };
    });
    for (const { element, ...style } of resizes) Object.assign(element.style, style);
  }, fontScale);
}
