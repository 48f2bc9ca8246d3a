import { join } from 'node:path';
import { ensureBuild } from '../builds';
import { ROOT_DIRECTORY } from '../process';
import { runTool, runWithEmulators } from './runners';

const SUITES: Record<string, () => Promise<boolean>> = {
  Vitest: () => runTool('vitest', ['run']),
  Jest: () => runTool('jest', [], join(ROOT_DIRECTORY, 'apps/phone')),
  async Playwright() {
    await Promise.all([ensureBuild('phone'), ensureBuild('desktop')]);
    return runTool('playwright', ['test', '--project=acceptance', '--project=features']);
  },
};

const results = await runWithEmulators(async () => {
  const suiteResults: { name: string; hasPassed: boolean }[] = [];
  for (const [name, runSuite] of Object.entries(SUITES))
    suiteResults.push({ name, hasPassed: await runSuite() });
  return suiteResults;
});

for (const { name, hasPassed } of results)
  console.log(`${name}: ${hasPassed ? 'passed' : 'FAILED'}`);
process.exit(results.every(({ hasPassed }) => hasPassed) ? 0 : 1);
