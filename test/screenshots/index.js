// Usage: npm run screenshots -- [GROUP...] [--name REGEX] [--language ko|en] [--size regular|small]
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { importDirectory } from '@majung/backend/utils/importDirectory.js';
import { APP_LANGUAGES } from '@majung/common/schemas/primitives.js';
import { VIEWPORTS } from '../browser/support/browserApp.js';
import { startBrowserEnvironment } from '../browser/support/browserEnvironment.js';
import { buildPreview } from '../browser/support/previewBuild.js';
import { PROJECT_DIRECTORY } from '../support/runExpo.js';
import { captureScenario } from './captureScenario.js';
import { listUncoveredRoutes } from './routeCoverage.js';

const CONCURRENCY = Math.min(availableParallelism(), 4);

const { values: options, positionals: groupNames } = parseArgs({
  allowPositionals: true,
  options: {
    name: { type: 'string', default: '' },
    language: { type: 'string', multiple: true, default: APP_LANGUAGES },
    size: { type: 'string', multiple: true, default: Object.keys(VIEWPORTS) },
    'skip-build': { type: 'boolean', default: false },
  },
});

function reportProblems(problems) {
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
}

/** A group is `{ name, seeds, scenarios }`, and has a database of its own. */
async function captureGroup({ name, seeds, scenarios }) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'screenshots', name);
  const variants = options.language.map((language) => ({
    language,
    sizes: options.size,
    outputDirectory,
  }));
  const selectedScenarios = scenarios.filter((scenario) =>
    new RegExp(options.name).test(scenario.name),
  );
  if (selectedScenarios.length === 0) return;

  const environment = await startBrowserEnvironment({ seeds });
  try {
    for (const scenario of selectedScenarios) {
      for (const variant of variants) {
        const problems = await captureScenario(environment, scenario, variant);
        reportProblems(problems.map((problem) => `${name}/${problem}`));
        if (problems.length > 0) break;
      }
    }
  } finally {
    await environment.stop();
  }
  console.log(`${selectedScenarios.length} scenarios in screenshots/${name}`);
}

const groups = await importDirectory(new URL('./scenarios/', import.meta.url), 'Scenarios.js');
if (groupNames.length === 0) {
  reportProblems(
    listUncoveredRoutes(groups).map((route) => `No scenario shows the route ${route}`),
  );
}
if (!options['skip-build']) await buildPreview();

const pendingGroups = groups.filter(
  ({ name }) => groupNames.length === 0 || groupNames.includes(name),
);
async function capturePendingGroups() {
  while (pendingGroups.length > 0) await captureGroup(pendingGroups.shift());
}
await Promise.all(Array.from({ length: CONCURRENCY }, capturePendingGroups));
