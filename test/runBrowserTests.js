import { buildPreview } from './browser/support/previewBuild.js';
import { runTestFiles } from './support/runTestFiles.js';

await buildPreview();
runTestFiles(['test/browser/*.test.js'], { concurrency: 2 });
