import { listFiles, readTextFiles, runExpoScript, withTemporaryDirectory } from './workspace';

/** Source map paths are relative to the repository root, with a leading slash. */
const ENTRY_SOURCE = '/apps/phone/index.ts';
const FORBIDDEN_SOURCE =
  /^\/(dev|e2e|bench|functions|apps\/desktop|apps\/phone\/test)\/|^\/node_modules\/@nearside\/(dev|phone-preview)\//;

/** Compiles the production bundle to Hermes bytecode and checks which sources it holds. */
export function checkBundle(): Promise<string[]> {
  return withTemporaryDirectory(async (directory) => {
    await runExpoScript('cli', [
      'export',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      directory,
    ]);
    const sourceMaps = await readTextFiles(await listFiles(directory, '.hbc.map'));
    const sources = sourceMaps.flatMap(
      (text) => (JSON.parse(text) as { sources: string[] }).sources,
    );

    // Guards the path format that FORBIDDEN_SOURCE depends on.
    if (!sources.includes(ENTRY_SOURCE)) return [`no Hermes source map lists ${ENTRY_SOURCE}`];
    return sources
      .filter((source) => FORBIDDEN_SOURCE.test(source))
      .map((source) => `the bundle holds ${source}`);
  });
}
