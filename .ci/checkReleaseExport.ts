// Exports the release entry for every platform, and fails if a stand-in from dev/ is in a bundle.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { exportRelease } from '../dev/exportApp';
import { listFilePaths } from '../scripts/listFilePaths';

const APP_MARKER = 'No saved results yet';
const STAND_IN_MARKERS = {
  'dev/sandboxBilling.ts': 'Sandbox store:',
  'dev/sandboxState.ts': 'dev-sandbox',
  'dev/SandboxPanel.tsx': 'Sandbox controls',
  'dev/cannedBackend.ts': 'Canned answer',
};

/** Hermes bytecode stores ASCII strings unchanged, so one search covers it and JavaScript. */
function readBundles(exportDirectory: string): string {
  return listFilePaths(path.join(exportDirectory, '_expo'))
    .map((filePath) => readFileSync(filePath, 'latin1'))
    .join('\n');
}

for (const platform of ['ios', 'android', 'web'] as const) {
  const bundles = readBundles(exportRelease(platform));
  if (!bundles.includes(APP_MARKER))
    throw new Error(`The ${platform} bundle lacks the app marker "${APP_MARKER}"`);
  for (const [sourcePath, marker] of Object.entries(STAND_IN_MARKERS)) {
    if (!readFileSync(sourcePath, 'utf8').includes(marker))
      throw new Error(`${sourcePath} no longer contains the marker "${marker}"`);
    if (bundles.includes(marker))
      throw new Error(`The ${platform} release bundle contains ${sourcePath}`);
  }
  console.log(`${platform}: the release export contains no stand-in`);
}
