import { createFakeOrientation } from "@test/fakes/orientation";
import { renderApp } from "@test/renderApp";

it("applies the default orientation at launch", async () => {
  const orientation = createFakeOrientation();
  orientation.lockLandscape();
  await renderApp({ services: { orientation } });
  expect(orientation.isLandscape).toBe(false);
});
