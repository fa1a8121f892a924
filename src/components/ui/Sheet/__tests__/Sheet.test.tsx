import { press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { Keyboard } from "react-native";

it("dismisses the keyboard when it opens", async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await press("New song");
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
