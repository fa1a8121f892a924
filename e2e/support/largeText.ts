import type { Page } from "@playwright/test";

/**
 * Scales text as a phone's font-size setting does. react-native-web ignores `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from the React element that rendered each text node.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    type Fiber = { memoizedProps?: Record<string, unknown>; return?: Fiber };
    const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea');
    const resizes = [...elements].map((element) => {
      let fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
        key.startsWith("__reactFiber"),
      )?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const { allowFontScaling = true, maxFontSizeMultiplier = 1 } = fiber?.memoizedProps ?? {};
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
