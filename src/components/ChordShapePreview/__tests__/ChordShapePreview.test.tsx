import { openSong, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { createSong, toKey } from "@test/songs/createSong";
import { screen } from "@testing-library/react-native";

it("shows the sounding chord's easiest shape under the capo", async () => {
  await renderApp({
    songs: [createSong("D | G", { key: toKey("D"), capoFret: 2 })],
    settings: { instrument: "ukulele" },
  });
  await openSong("Harbour Lights");
  await press("Play");
  expect(await screen.findByLabelText("C major shape: open, open, open, 3")).toHaveTextContent(
    "C shape",
  );
});
