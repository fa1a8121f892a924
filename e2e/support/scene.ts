import type { Page } from "@playwright/test";
import type { InitialState } from "@test/initialState";

/** One screen in one state. Every scene is screenshot in each theme and size, and checked by axe. */
export type Scene = {
  /** Kebab case; it becomes the screenshot's file name. */
  name: string;
  state?: InitialState;
  /** The screen locks the device to landscape. */
  isLandscape?: boolean;
  /** Runs before the app loads, to route requests or add init scripts. */
  prepare?(page: Page): Promise<void>;
  /** Leads from the first screen to the scene, and waits until it shows. */
  open?(page: Page): Promise<void>;
  /** Console errors that the scene provokes on purpose, such as a failed request. */
  expectedConsoleError?: RegExp;
};
