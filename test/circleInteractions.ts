import { act, screen, userEvent, within } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { openTab } from "./interactions";
import { advanceTime, renderApp, type RenderedApp } from "./renderApp";

type Element = ReturnType<typeof screen.getByRole>;

/** An open sheet hides the screen from queries, as it does from a screen reader. */
const BEHIND_SHEETS = { includeHiddenElements: true };

export async function renderCircle(
  options?: Parameters<typeof renderApp>[0],
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await openTab("Circle");
  return app;
}

/** `name` is the start of the accessibility label, up to a comma: "A minor". */
function getButton(groupLabel: string, name: string): Element {
  return within(screen.getByLabelText(groupLabel)).getByLabelText(new RegExp(`^${name}(,|$)`));
}

export function getWedge(name: string): Element {
  return getButton("Circle of fifths", name);
}

export function getChordButton(name: string): Element {
  return getButton("Chords", name);
}

/** The visible text of each chord button: its symbol, a space and its numeral. */
export function listChordButtonTexts(): string[] {
  return within(screen.getByLabelText("Chords", BEHIND_SHEETS))
    .getAllByRole("button", BEHIND_SHEETS)
    .map((button) =>
      within(button)
        .getAllByText(/./, BEHIND_SHEETS)
        .map((text) => text.props.children)
        .join(" "),
    );
}

export async function pressElement(element: Element): Promise<void> {
  await userEvent.press(element);
  await advanceTime(0);
}

export async function longPressElement(element: Element): Promise<void> {
  await userEvent.longPress(element);
  await advanceTime(0);
}

/** Turns the circle clockwise with two fingers, in four equal updates. */
export async function rotateCircle(degrees: number): Promise<void> {
  const updates = [0, 1, 2, 3, 4].map((step) => ({ rotation: (step * degrees * Math.PI) / 720 }));
  act(() => fireGestureHandler(getByGestureTestId("circle-rotation"), updates));
  await advanceTime(0);
}
