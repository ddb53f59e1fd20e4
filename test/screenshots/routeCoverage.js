import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { PROJECT_DIRECTORY } from '../support/runExpo.js';

/** Route tables import JSX, which Node cannot load, so the names are read from their source. */
function listRouteNames() {
  const files = globSync('mobile/navigation/**/*.js', { cwd: PROJECT_DIRECTORY, absolute: true });
  return files.flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/\bname: '(\w+)'/g)].map(([, name]) => name),
  );
}

export function listUncoveredRoutes(scenarioGroups) {
  const coveredNames = scenarioGroups.flatMap(({ scenarios }) =>
    scenarios.map(({ route }) => route),
  );
  return listRouteNames().filter((name) => !coveredNames.includes(name));
}
