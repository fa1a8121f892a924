// Writes the licence texts that the About screen shows. Run it after changing `dependencies`.
import { writeFileSync } from "node:fs";

import { collectLicences } from "./licences/collectLicences";

writeFileSync("src/data/licences/licences.json", `${JSON.stringify(collectLicences(), null, 2)}\n`);
