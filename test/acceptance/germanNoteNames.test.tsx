import { renderScale } from "@test/instruments/scaleScreens";
import { openTab } from "@test/interactions";
import { createSong, toKey } from "@test/songs/createSong";
import { screen } from "@testing-library/react-native";

it("with German names, labels G major's seventh degree F♯ and shows the key of B♭ as B", async () => {
  await renderScale("G", "Major", {
    settings: { noteNames: "german", instrument: "piano", tuningId: "piano-standard" },
    songs: [createSong("Bb | Eb | F", { key: toKey("Bb") })],
  });

  expect(screen.getByLabelText("F sharp, 7, octave 5")).toHaveTextContent("F♯");
  expect(screen.getByLabelText("H, 3, octave 4")).toHaveTextContent("H");

  await openTab("Songs");

  expect(screen.getByText(/^B major/)).toBeOnTheScreen();
});
