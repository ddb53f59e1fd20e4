import { importDirectory } from '@majung/backend/utils/importDirectory.js';
import { expandStates } from './states.js';

/**
 * A group is `{ name, seeds, scenarios }`, and has a database of its own. Its `unreachableStates`
 * maps a route to the states that its components have but that cannot occur on that route.
 */
export async function loadScenarioGroups() {
  const groups = await importDirectory(new URL('./scenarios/', import.meta.url), 'Scenarios.js');
  return groups.map((group) => ({ ...group, scenarios: group.scenarios.flatMap(expandStates) }));
}
