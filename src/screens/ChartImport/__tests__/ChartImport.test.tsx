import { createFakeClipboard } from "@test/fakes/clipboard";
import { choose, enterText, openSong, press } from "@test/interactions";
import { renderApp, type RenderedApp } from "@test/renderApp";
import { createSong, toBars, toChords, toKey } from "@test/songs/createSong";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { getSectionBars, getSongKey, listSongChords, type Song } from "@/lib/song";

type RenderOptions = Parameters<typeof renderApp>[0];

async function openImport(options?: RenderOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await press("Create song");
  await press(/^Paste chords/);
  return app;
}

async function openTypeChords(song: Song): Promise<RenderedApp> {
  const app = await renderApp({ songs: [song] });
  await openSong(song.title);
  await press("More for Verse");
  await press(/^Type chords/);
  return app;
}

function listSongs({ stores }: RenderedApp): Song[] {
  return Object.values(stores.songs.getState().songs);
}

describe("a new song", () => {
  test("previews the chords and the detected key while typing", async () => {
    await openImport();
    await enterText("Chords", "G Em C D7");
    expect(screen.getByRole("button", { name: "Key G major" })).toBeOnTheScreen();
    expect(screen.getByLabelText("E minor, six")).toBeOnTheScreen();
  });

  test("is created with the chart's fields and opens in the editor", async () => {
    const app = await openImport();
    await enterText(
      "Chords",
      "{title: Paper Boats}\n{tempo: 84}\n{key: G}\n{capo: 3}\n[G]Sail a[D]way",
    );
    await press("Create song");
    expect(listSongs(app)).toMatchObject([
      {
        title: "Paper Boats",
        tempo: 84,
        capoFret: 3,
        sections: [{ name: "Verse", lyrics: "Sail away" }],
      },
    ]);
    expect(
      screen.getByRole("button", { name: "Verse bar 1: B flat major, one" }),
    ).toBeOnTheScreen();
  });

  test("takes a chosen key for its numbers", async () => {
    const app = await openImport();
    await enterText("Chords", "I V");
    await press("Key C major");
    await choose("D major");
    // Without layout, the sheet's closing animation never ends.
    fireEvent(screen.getByRole("button", { name: "Close" }), "close");
    await press("Create song");
    expect(listSongs(app).map(getSongKey)).toEqual([toKey("D")]);
    expect(listSongs(app).flatMap(listSongChords)).toEqual(toChords("D A"));
  });

  test("cannot be created in an unsupported meter", async () => {
    await openImport();
    await enterText("Chords", "{time: 12/8}\nC G");
    expect(screen.getByText(/can't play 12\/8/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Create song" })).toBeDisabled();
  });

  test("takes the meter that replaces an unsupported one", async () => {
    const app = await openImport();
    await enterText("Chords", "{time: 12/8}\nC G");
    await press("Choose");
    await choose("6/8");
    await press("Create song");
    expect(listSongs(app)).toMatchObject([{ timeSignature: "6/8" }]);
  });

  test("writes out a repeated chorus until that is switched off", async () => {
    await openImport();
    await enterText("Chords", "Chorus\nF G\nVerse\nC\n{chorus}");
    expect(screen.getAllByRole("heading", { name: "Chorus" })).toHaveLength(2);
    fireEvent(
      screen.getByRole("switch", { name: "Write out repeated sections" }),
      "valueChange",
      false,
    );
    expect(screen.getAllByRole("heading", { name: "Chorus" })).toHaveLength(1);
  });

  test("reads German note names on request", async () => {
    const app = await openImport();
    await enterText("Chords", "B H7");
    fireEvent(screen.getByRole("switch", { name: "Read German note names" }), "valueChange", true);
    await press("Create song");
    expect(listSongs(app).flatMap(listSongChords)).toEqual(toChords("Bb B7"));
  });

  test("leads to the Paywall when limited mode already has its song", async () => {
    const app = await openImport({ billing: { subscription: "none" } });
    await enterText("Chords", "C G");
    await act(async () => {
      app.stores.songs
        .getState()
        .createSong({ title: "First", key: toKey("C"), sections: [{ name: "Verse", bars: [[]] }] });
    });
    await press("Create song");
    expect(await screen.findByRole("button", { name: "Continue limited" })).toBeOnTheScreen();
    expect(listSongs(app)).toHaveLength(1);
  });
});

describe("the preview", () => {
  test("names an unknown symbol with its line", async () => {
    await openImport();
    await enterText("Chords", "C G\nF Cmja7 G");
    expect(screen.getByText("Cmja7")).toBeOnTheScreen();
    expect(screen.getByText("Line 2")).toBeOnTheScreen();
  });

  test("names a simplified chord", async () => {
    await openImport();
    await enterText("Chords", "C G7(b9,#11)");
    expect(screen.getByText("G7(b9,#11) → G7♭9")).toBeOnTheScreen();
  });

  test("reveals the rest of a long list of notices", async () => {
    await openImport();
    await enterText("Chords", "| Qa | Qb | Qc | Qd | C |");
    await press("Show 1 more");
    expect(screen.getByText("Qd")).toBeOnTheScreen();
  });

  test("explains a chart past 20 sections", async () => {
    await openImport();
    await enterText("Chords", "Verse\nC\n".repeat(21));
    expect(screen.getByRole("alert")).toHaveTextContent(/up to 20 sections/);
  });
});

describe("entering text", () => {
  test.each(["Bar lines", "Chords over lyrics", "Roman or Nashville numbers", "ChordPro"])(
    "the example %j can be imported",
    async (name) => {
      await openImport();
      await press(new RegExp(`^${name},`));
      expect(screen.getAllByLabelText(/major, one$/)).not.toHaveLength(0);
    },
  );

  test("Paste adds the clipboard below the typed text", async () => {
    await openImport({ services: { clipboard: createFakeClipboard("F G") } });
    await enterText("Chords", "C Am");
    await press("Paste");
    expect(screen.getByLabelText("Chords")).toHaveDisplayValue("C Am\nF G", {
      normalizer: (text) => text,
    });
  });

  test.each([
    ["an empty clipboard", "", /Nothing to paste/],
    ["text over the limit", "C ".repeat(50_001), /over 100 kB/],
  ])("Paste explains %s", async (_name, text, message) => {
    await openImport({ services: { clipboard: createFakeClipboard(text) } });
    await press("Paste");
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test("Paste replaces an untouched example", async () => {
    await openImport({ services: { clipboard: createFakeClipboard("F G") } });
    await press(/^ChordPro,/);
    await press("Paste");
    expect(screen.getByLabelText("Chords")).toHaveDisplayValue("F G");
  });

  test("a symbol key inserts at the cursor", async () => {
    await openImport();
    await enterText("Chords", "B F");
    fireEvent(screen.getByLabelText("Chords"), "selectionChange", {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });
    await press("Insert flat");
    expect(screen.getByLabelText("Chords")).toHaveDisplayValue("B♭ F");
  });

  test("going back asks first, and keeps the text on request", async () => {
    await openImport();
    await enterText("Chords", "C G");
    await press("Back");
    await press("Keep editing");
    expect(screen.getByLabelText("Chords")).toHaveDisplayValue("C G");
  });

  test("discarding leaves the screen", async () => {
    await openImport();
    await enterText("Chords", "C G");
    await press("Back");
    await press("Discard");
    expect(screen.getByText("No songs yet")).toBeOnTheScreen();
  });
});

describe("an existing section", () => {
  const song = createSong("C | Am F", { transposition: "Bb" });

  test("is prefilled in the written key", async () => {
    await openTypeChords(song);
    expect(screen.getByLabelText("Chords")).toHaveDisplayValue("| D | Bm G |");
  });

  test("is saved at concert pitch, without a question", async () => {
    const app = await openTypeChords(song);
    await enterText("Chords", "G V7");
    await press("Save");
    expect(listSongs(app)[0]?.sections.map(getSectionBars)).toEqual([toBars("F | G7")]);
    expect(screen.getByRole("button", { name: "More for Verse" })).toBeOnTheScreen();
  });

  test("that is deleted meanwhile leaves the text for a new song", async () => {
    const { stores } = await openTypeChords(song);
    await enterText("Chords", "G D");
    await act(async () => stores.songs.getState().deleteSong(song.id));
    expect(screen.getByLabelText("Chords")).toHaveDisplayValue("G D");
    expect(screen.getByRole("button", { name: "Create song" })).toBeEnabled();
  });
});
