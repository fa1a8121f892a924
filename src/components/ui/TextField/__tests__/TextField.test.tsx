import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { TextField } from "..";

it("announces its error", () => {
  render(<TextField label="Title" value="" onChangeText={jest.fn()} error="Too long" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Too long");
});
