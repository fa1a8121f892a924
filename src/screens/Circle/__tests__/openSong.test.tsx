import {
  getChordButton,
  getWedge,
  longPressElement,
  pressElement,
  renderCircle,
  rotateCircle,
} from "@test/circleInteractions";
import { openTab, press } from "@test/interactions";
import { advanceTime, type RenderedApp } from "@test/renderApp";
import { createSong, toChords, toKey } from "@test/songs/createSong";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getSongKey, listSongChords, setTempo, type Song } from "@/lib/song";

const song = createSong("C | Am");

function renderWithSong(openSong: Song = song) {
  return renderCircle({ songs: [openSong], selection: { openSongId: openSong.id } });
}

function getOpenSong({ stores }: RenderedApp) {
  return stores.songs.getState().songs[stores.selection.getState().openSongId!]!;
}

it("lets a new user build C–Am–F–G, hear it and rotate the selection to E♭", async () => {
  const app = await renderCircle();

  for (const name of ["C major", "A minor", "F major", "G major"]) {
    await longPressElement(getChordButton(name));
  }
  await press("Play Untitled song 1");
  const track = await waitFor(() => app.services.audio.getPlayingTrack());
  act(() => track.reportProgress(1.25 * (240 / getOpenSong(app).tempo)));
  expect(screen.getByLabelText("Piano: C, E, A")).toBeOnTheScreen();
  await rotateCircle(90);

  expect(screen.getByRole("button", { name: "Key: E flat major, 3 flats" })).toBeOnTheScreen();
  expect(listSongChords(getOpenSong(app))).toEqual(toChords("C Am F G"));
});

describe("adding", () => {
  it("starts a song in the selected key", async () => {
    const app = await renderCircle({ selection: { key: toKey("F#m") } });

    await longPressElement(getChordButton("D major"));

    expect(getSongKey(getOpenSong(app))).toEqual(toKey("F#m"));
  });

  it("adds a wedge's chord without selecting its key", async () => {
    const app = await renderWithSong();

    await longPressElement(getWedge("B flat major"));

    expect(listSongChords(getOpenSong(app))).toEqual(toChords("C Am Bb"));
    expect(app.stores.selection.getState().key).toEqual(toKey("C"));
  });

  it("adds through a screen reader's action", async () => {
    const app = await renderWithSong();

    fireEvent(getWedge("F major"), "accessibilityAction", {
      nativeEvent: { actionName: "longpress" },
    });
    await advanceTime(0);

    expect(listSongChords(getOpenSong(app))).toEqual(toChords("C Am F"));
  });

  it("confirms the addition in the preview", async () => {
    await renderWithSong();

    await longPressElement(getChordButton("F major"));

    expect(screen.getByRole("button", { name: /^Open Harbour Lights/ })).toHaveTextContent(
      /Added F/,
    );
  });

  it("starts a section when the last one is full", async () => {
    const app = await renderWithSong(createSong(Array(16).fill("C").join("|")));

    await longPressElement(getChordButton("F major"));

    expect(getOpenSong(app).sections.map(({ name }) => name)).toEqual(["Verse", "Section 2"]);
  });

  it("offers no undo when the song is full", async () => {
    const fullChart = Array(16).fill("C").join("|");
    const charts = Object.fromEntries(
      Array.from({ length: 20 }, (_, index) => [`Part ${index}`, fullChart]),
    );
    await renderWithSong(createSong(charts));

    await longPressElement(getChordButton("F major"));

    expect(screen.getByText(/20 sections/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Undo adding/ })).toBeNull();
  });
});

describe("undo", () => {
  it("removes the additions one by one", async () => {
    const app = await renderWithSong();
    await longPressElement(getChordButton("F major"));
    await longPressElement(getChordButton("G major"));

    await press("Undo adding G major");
    await press("Undo adding F major");

    expect(listSongChords(getOpenSong(app))).toEqual(toChords("C Am"));
  });

  it("is withdrawn after another edit", async () => {
    const { stores } = await renderWithSong();
    await longPressElement(getChordButton("F major"));

    act(() => stores.songs.getState().editSong(song.id, (current) => setTempo(current, 60)));

    expect(screen.queryByRole("button", { name: /^Undo adding/ })).toBeNull();
  });
});

describe("moving the song", () => {
  it("transposes it to the selected key", async () => {
    const app = await renderWithSong();
    await pressElement(getWedge("E flat major"));

    await press("Move song to E flat major");

    expect(listSongChords(getOpenSong(app))).toEqual(toChords("Eb Cm"));
  });

  it("asks before it converts to the other mode", async () => {
    const app = await renderWithSong();
    await pressElement(getWedge("D minor"));

    await press("Move song to D minor");
    await press("Convert to minor");

    expect(listSongChords(getOpenSong(app))).toEqual(toChords("Dm Bb"));
  });
});

it("opens the editor from the preview", async () => {
  await renderWithSong();

  await press("Open Harbour Lights. Last chords: C major, A minor");

  expect(await screen.findByRole("button", { name: /^Verse bar 2: A minor/ })).toBeOnTheScreen();
});

it("stops the song when the user leaves the tab", async () => {
  const { stores } = await renderWithSong();
  await press("Play Harbour Lights");

  await openTab("Songs");

  expect(stores.playback.getState().status).toBe("stopped");
});

describe("in limited mode", () => {
  const limitedState = { billing: { subscription: "none" } } as const;

  it("browses keys", async () => {
    const { stores } = await renderCircle(limitedState);

    await pressElement(getWedge("D major"));

    expect(stores.selection.getState().key).toEqual(toKey("D"));
  });

  it("prompts in place of playing", async () => {
    const { services, stores } = await renderCircle(limitedState);

    await pressElement(getChordButton("F major"));

    expect(stores.entitlement.getState().blockedRequest?.stage).toBe("prompt");
    expect(services.audio.clips).toEqual([]);
  });

  it("prompts in place of adding", async () => {
    const { stores } = await renderCircle(limitedState);

    await longPressElement(getChordButton("F major"));

    expect(stores.entitlement.getState().blockedRequest?.stage).toBe("prompt");
    expect(stores.songs.getState().songs).toEqual({});
  });
});
