import licences from "@/data/licences/licences.json";

import { collectLicences } from "../collectLicences";

it("matches the bundled licences (if not, run `npm run generate:licences`)", () => {
  expect(licences).toEqual(collectLicences());
});
