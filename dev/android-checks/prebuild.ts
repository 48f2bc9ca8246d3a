import { cp, readFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { PHONE_DIRECTORY, runExpoScript, withTemporaryDirectory } from './workspace';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets'];
const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';

const EXPECTED_TEXTS: Record<string, string[]> = {
  [MANIFEST_PATH]: [
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:usesCleartextTraffic="true"',
    'tools:replace="android:supportsRtl"',
    'android:scheme="nearside"',
    'android:name="android.intent.action.SEND_MULTIPLE"',
    'android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"',
  ],
  'gradle.properties': ['android.minSdkVersion=29'],
};

/** Generates the Android project from a copy of its inputs, which leaves apps/phone untouched. */
export function checkPrebuild(): Promise<string[]> {
  return withTemporaryDirectory(async (directory) => {
    for (const input of PREBUILD_INPUTS) {
      await cp(join(PHONE_DIRECTORY, input), join(directory, input), { recursive: true });
    }
    // npm installs some of the phone's packages in its own workspace.
    await symlink(
      join(PHONE_DIRECTORY, 'node_modules'),
      join(directory, 'node_modules'),
      'junction',
    );
    await runExpoScript('cli', ['prebuild', '--platform', 'android', '--no-install'], directory);

    const problems: string[] = [];
    for (const [path, expectedTexts] of Object.entries(EXPECTED_TEXTS)) {
      const content = await readFile(join(directory, 'android', path), 'utf8');
      const missingTexts = expectedTexts.filter((text) => !content.includes(text));
      problems.push(...missingTexts.map((text) => `${path} lacks ${text}`));
    }
    return problems;
  });
}
