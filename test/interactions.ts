import { fireEvent, screen, userEvent, within } from "@testing-library/react-native";
import { Platform } from "react-native";

import { advanceTime } from "./renderApp";

type Name = string | RegExp;

/** Presses the control with `role` and `name`, waiting for it to appear first. */
export async function press(name: Name, role = "button"): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function longPress(name: Name): Promise<void> {
  await userEvent.longPress(await screen.findByRole("button", { name }));
  await advanceTime(0);
}

/** Picks one choice of several: a chip, a tile or a list row. */
export function choose(name: Name): Promise<void> {
  return press(name, "radio");
}

export function openTab(name: string): Promise<void> {
  return press(name, "tab");
}

/** Opens a song from the song list. */
export function openSong(title: string): Promise<void> {
  return press(new RegExp(`^${title},`));
}

export async function enterText(label: Name, text: string): Promise<void> {
  const fields = await screen.findAllByLabelText(label);
  const input = fields.find((field) => String(field.type) === "TextInput");
  if (!input) throw new Error(`No text input has the label ${label}`);
  fireEvent.changeText(input, text);
  await advanceTime(0);
}

/** Selects a segment by its visible label. On iOS the segments are inside one native view. */
export async function selectSegment(controlLabel: string, segmentLabel: string): Promise<void> {
  const controls = await screen.findAllByLabelText(controlLabel);
  if (Platform.OS === "ios") {
    const control = controls.find(({ props }) => props.values?.includes(segmentLabel));
    if (!control) throw new Error(`${controlLabel} has no segment ${segmentLabel}`);
    const selectedSegmentIndex = control.props.values.indexOf(segmentLabel);
    fireEvent(control, "change", { nativeEvent: { selectedSegmentIndex, value: segmentLabel } });
  } else {
    const [label] = controls.flatMap((control) => within(control).queryAllByText(segmentLabel));
    if (!label) throw new Error(`${controlLabel} has no segment ${segmentLabel}`);
    await userEvent.press(label);
  }
  await advanceTime(0);
}
