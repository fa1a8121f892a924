import { renderEditor } from "@test/editor";
import { press } from "@test/interactions";
import { createSong, toKey } from "@test/songs/createSong";
import { screen } from "@testing-library/react-native";

it("shows the sounding chord's easiest shape under the capo", async () => {
  await renderEditor(createSong("D | G", { key: toKey("D"), capoFret: 2 }), {
    settings: { instrument: "ukulele" },
  });
  await press("Play");
  expect(await screen.findByLabelText("C major shape: open, open, open, 3")).toHaveTextContent(
    "C shape",
  );
});
