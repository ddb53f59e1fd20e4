// Screens and route tables hold JSX, which Node cannot load, so this reads their source.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import { PROJECT_DIRECTORY } from '../support/runExpo.js';
import { LIST_STATES, QUERY_STATES } from './states.js';

/** A screen that renders one of these components can be in its states. */
const STATES_BY_COMPONENT = {
  QueryState: QUERY_STATES,
  PagedList: LIST_STATES,
  SignInGate: ['guest'],
  PermissionNotice: ['denied'],
  LocationNotice: ['denied'],
};

const ROUTE_PATTERN = /\bname: '(\w+)',[^}]*?\bcomponent: (\w+)/g;
const COMPONENT_IMPORT_PATTERN = /^import ([A-Z]\w+)[^;]*? from '(\.[^']+)';/gm;
const FEATURE_COMPONENT_PATH_PATTERN = /\/mobile\/(screens|components\/(?!ui\/|app\/|form\/))/;

/** Maps each component that `file` imports to the path of its source. */
function readComponentImports(file) {
  const matches = [...readFileSync(file, 'utf8').matchAll(COMPONENT_IMPORT_PATTERN)];
  return new Map(matches.map(([, name, specifier]) => [name, path.join(file, '..', specifier)]));
}

function listStates(componentFile, visitedFiles = new Set()) {
  if (visitedFiles.has(componentFile)) return [];
  visitedFiles.add(componentFile);
  return [...readComponentImports(componentFile)].flatMap(([name, file]) =>
    FEATURE_COMPONENT_PATH_PATTERN.test(file)
      ? listStates(file, visitedFiles)
      : (STATES_BY_COMPONENT[name] ?? []),
  );
}

/** Returns each route as `{ name, states }`. */
function listRoutes() {
  const files = globSync('mobile/navigation/**/*.js', { cwd: PROJECT_DIRECTORY, absolute: true });
  return files.flatMap((file) => {
    const fileByComponent = readComponentImports(file);
    return [...readFileSync(file, 'utf8').matchAll(ROUTE_PATTERN)].map(([, name, component]) => ({
      name,
      states: [...new Set(listStates(fileByComponent.get(component)))],
    }));
  });
}

/** Returns a message for each route, and each state of a route, that no scenario shows. */
export function listCoverageGaps(scenarioGroups) {
  const scenarios = scenarioGroups.flatMap((group) => group.scenarios);
  const unreachableStates = Object.assign(
    {},
    ...scenarioGroups.map((group) => group.unreachableStates),
  );
  return listRoutes().flatMap(({ name, states }) => {
    const shownStates = scenarios.filter(({ route }) => route === name).map(({ state }) => state);
    if (shownStates.length === 0) return `No scenario shows the route ${name}`;
    return states
      .filter((state) => !shownStates.includes(state) && !unreachableStates[name]?.includes(state))
      .map((state) => `No scenario shows the route ${name} in the state ${state}`);
  });
}
