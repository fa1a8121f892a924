import { render, screen } from "@testing-library/react-native";

import { Switch } from "..";

it("passes its label in the prop that the native view reads", () => {
  render(<Switch aria-label="Metronome" value onValueChange={jest.fn()} />);
  expect(screen.getByRole("switch")).toHaveProp("accessibilityLabel", "Metronome");
});
