import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { CACHE_DIRECTORY, listFiles, ROOT_DIRECTORY, runCommand } from './workspace';

const ENVIRONMENT_DIRECTORY = process.env.NEARSIDE_LINT_ENV ?? join(CACHE_DIRECTORY, 'lint-env');

function runInEnvironment(args: string[]): Promise<string> {
  return runCommand('micromamba', ['run', '--prefix', ENVIRONMENT_DIRECTORY, ...args]);
}

/** Runs ktlint and actionlint from a micromamba environment. */
export async function runLinters(): Promise<string[]> {
  if (!existsSync(ENVIRONMENT_DIRECTORY)) {
    return [
      'The lint environment is missing. Set NEARSIDE_LINT_ENV, or create it:',
      `micromamba create --prefix ${ENVIRONMENT_DIRECTORY} --channel conda-forge ktlint=1.8.0 actionlint=1.7.12`,
    ];
  }
  const workflowPaths = await listFiles(join(ROOT_DIRECTORY, '.github/workflows'), '.yml');
  const results = await Promise.allSettled([
    runInEnvironment(['ktlint', '--relative', 'apps/phone/modules/*/android/src/**/*.kt']),
    runInEnvironment(['actionlint', ...workflowPaths]),
  ]);
  return results.flatMap((result) => (result.status === 'rejected' ? [String(result.reason)] : []));
}
