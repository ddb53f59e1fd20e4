// Usage: npm run screenshots -- [GROUP...] [--name REGEX] [--language ko|en]
//   [--size regular|small|large-text] [--skip-build]
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { APP_LANGUAGES } from '@majung/common/schemas/primitives.js';
import { startBrowserEnvironment } from '../browser/support/browserEnvironment.js';
import { buildPreview } from '../browser/support/previewBuild.js';
import { PROJECT_DIRECTORY } from '../support/runExpo.js';
import { captureScenario, SIZES } from './captureScenario.js';
import { listCoverageGaps } from './routeCoverage.js';
import { loadScenarioGroups } from './scenarioGroups.js';

const CONCURRENCY = Math.min(availableParallelism() + 1, 5);

const { values: options, positionals: groupNames } = parseArgs({
  allowPositionals: true,
  options: {
    name: { type: 'string', default: '' },
    language: { type: 'string', multiple: true, default: APP_LANGUAGES },
    size: { type: 'string', multiple: true, default: Object.keys(SIZES) },
    'skip-build': { type: 'boolean', default: false },
  },
});

function reportProblems(problems) {
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
}

async function captureGroup({ name, seeds, scenarios }) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'screenshots', name);
  const variants = options.language.map((language) => ({
    language,
    sizes: Object.keys(SIZES).filter((size) => options.size.includes(size)),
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
      }
    }
  } finally {
    await environment.stop();
  }
  console.log(`${selectedScenarios.length} scenarios in screenshots/${name}`);
}

const groups = await loadScenarioGroups();
if (groupNames.length === 0) reportProblems(listCoverageGaps(groups));
if (!options['skip-build']) await buildPreview();

// The largest groups start first, so that no worker is left with one at the end.
const pendingGroups = groups
  .filter(({ name }) => groupNames.length === 0 || groupNames.includes(name))
  .sort((a, b) => b.scenarios.length - a.scenarios.length);
async function capturePendingGroups() {
  while (pendingGroups.length > 0) await captureGroup(pendingGroups.shift());
}
await Promise.all(Array.from({ length: CONCURRENCY }, capturePendingGroups));
