import { openSong, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { screen } from "@testing-library/react-native";

it("opens the Paywall and creates no file when Export is tapped without an entitlement", async () => {
  const song = createSong("C | G");
  const { services } = await renderApp({ songs: [song], billing: { subscription: "none" } });
  await openSong(song.title);

  await press("Export");

  expect(await screen.findByRole("button", { name: "Start trial" })).toBeOnTheScreen();
  expect(services.files.writtenFiles).toEqual([]);
});
