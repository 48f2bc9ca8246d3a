// Runs one Playwright project. Further arguments, such as a file name filter, go to Playwright.
import { runTool, runWithEmulators } from './runners';

const [project, ...args] = process.argv.slice(2);
const hasPassed = await runWithEmulators(() =>
  runTool('playwright', ['test', ...args, `--project=${project}`]),
);
process.exit(hasPassed ? 0 : 1);
