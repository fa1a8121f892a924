import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { advanceTime } from "./renderApp";

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Returns a function that presses Android's back button. Call it before rendering the app. */
export function mockBackButton(): () => Promise<void> {
  let listeners: BackListener[] = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });

  return async () => {
    // As on Android, the newest listener runs first, and the first that returns true ends the event.
    act(
      () =>
        void listeners.some((listener) => listener({ type: "hardwareBackPress", timeStamp: 0 })),
    );
    await advanceTime(0);
  };
}
