import { writeFileSync } from 'node:fs';

import { groupByLicense } from './licenses/groupByLicense';
import { readAppPackages } from './licenses/readAppPackages';

const OUTPUT_FILE = 'src/settings/generated/licenses.json';

const packages = readAppPackages();
writeFileSync(OUTPUT_FILE, `${JSON.stringify(groupByLicense(packages))}\n`);
console.log(`Wrote the licences of ${packages.length} packages to ${OUTPUT_FILE}`);
