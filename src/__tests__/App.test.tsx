import { renderEditor } from "@test/editor";
import { press } from "@test/interactions";
import { advanceTime, createTestServices } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { act, render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { App } from "@/App";
import { useSongsStore } from "@/hooks/useStores";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("unreadable storage shows an error, and a retry opens the songs", async () => {
  const services = createTestServices({ songs: [createSong("C")] });
  await services.billing.getEntitlement();
  services.storage.failsReads = true;
  render(<App services={services} />);
  await screen.findByText("Couldn't open your library");

  services.storage.failsReads = false;
  await press("Try again");

  expect(await screen.findByText("Harbour Lights")).toBeOnTheScreen();
});

test("a rendering error offers a way back and keeps an unsaved song", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const services = createTestServices();
  let shouldThrow = true;
  function ThrowOnceASongExists() {
    if (useSongsStore((state) => Object.keys(state.songs).length > 0) && shouldThrow) {
      throw new Error("Rendering failed");
    }
    return null;
  }
  render(
    <App services={services}>
      <ThrowOnceASongExists />
    </App>,
  );
  await press("Create song");
  services.storage.failsWrites = true;
  await press(/^Blank song/);

  shouldThrow = false;
  await press("Back to my songs");

  expect(await screen.findByText("Untitled song 1")).toBeOnTheScreen();
});

test("the back button goes to an open sheet before the screen", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await renderEditor(createSong("C"));
  await press("Key C major");

  const [, lastListener] = addEventListener.mock.lastCall;
  let isHandled;
  act(() => {
    isHandled = lastListener();
  });
  await advanceTime(0);

  expect(isHandled).toBe(true);
  expect(screen.getByLabelText("Key C major", { includeHiddenElements: true })).toBeOnTheScreen();
});
