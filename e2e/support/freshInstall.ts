import type { InitialState } from "@test/initialState";

export const FRESH_INSTALL: InitialState = {
  settings: { hasCompletedOnboarding: false },
  billing: { subscription: "none" },
};
