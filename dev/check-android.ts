// `npm run check:android [-- NAME...]`: the checks of the Android app that need no Android SDK.
import { checkBindings } from './android-checks/bindings';
import { checkBundle } from './android-checks/bundle';
import { runLinters } from './android-checks/linters';
import { checkAutolinking, checkManifests } from './android-checks/native-modules';
import { checkPrebuild } from './android-checks/prebuild';

/** Each check returns the problems that it found. */
const CHECKS: Record<string, () => Promise<string[]>> = {
  bundle: checkBundle,
  prebuild: checkPrebuild,
  autolinking: checkAutolinking,
  bindings: checkBindings,
  manifests: checkManifests,
  lint: runLinters,
};

async function runCheck(name: string): Promise<void> {
  const check = CHECKS[name];
  const problems = check
    ? await check().catch((error: unknown) => [String(error)])
    : [`unknown check; expected one of: ${Object.keys(CHECKS).join(', ')}`];
  console.log(`${problems.length === 0 ? 'pass' : 'FAIL'} ${name}`);
  for (const problem of problems) console.log(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

const selectedNames = process.argv.slice(2);
await Promise.all((selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS)).map(runCheck));
