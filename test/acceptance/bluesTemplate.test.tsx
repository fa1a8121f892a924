import { choose, press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

test("the Blues template in A opens a song with sections and the chords A7, D7 and E7", async () => {
  await renderApp();

  await press("New song");
  await press(/^From a template/);
  await choose("Blues");
  await press(/^Key,/);
  await choose("A major");
  await press(/^12-bar blues,/);
  await press("Create song");

  expect(await screen.findByRole("button", { name: "Export" })).toBeOnTheScreen();
  expect(screen.getByText("Solo")).toBeOnTheScreen();
  expect(screen.getByText("Verse")).toBeOnTheScreen();
  const symbols = screen.getAllByText(/^[A-G][♭♯]?7$/).map(({ props }) => props.children);
  expect(new Set(symbols)).toEqual(new Set(["A7", "D7", "E7"]));
});
