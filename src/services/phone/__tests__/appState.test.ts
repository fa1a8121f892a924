import { AppState } from "react-native";

import { phoneAppState } from "../appState";

test("reports the foreground and the background, and ignores the inactive state", () => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const listener = jest.fn();
  phoneAppState.subscribe(listener);

  const [, handleChange] = addEventListener.mock.lastCall;
  for (const status of ["inactive", "background", "active"]) handleChange(status);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
