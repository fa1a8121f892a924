import type { Page } from "@playwright/test";

type Props = Record<string, unknown>;

declare global {
  interface Window {
    /** The props of the nearest React element, from `element` upward, that has `propName`. */
    findReactProps(element: Element, propName: string): Props | undefined;
  }
}

/** react-native-web leaves phone-only props, such as `hitSlop`, out of the DOM. This reads them back. */
export async function exposeReactProps(page: Page): Promise<void> {
  await page.evaluate(() => {
    type Fiber = { memoizedProps?: Props; return?: Fiber };
    window.findReactProps = (element, propName) => {
      let fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
        key.startsWith("__reactFiber"),
      )?.[1];
      while (fiber && fiber.memoizedProps?.[propName] === undefined) fiber = fiber.return;
      return fiber?.memoizedProps;
    };
  });
}
