import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { compileModsAsync } from 'expo/config-plugins.js';
import { afterEach, beforeEach, expect, it } from 'vitest';
import withDataExtractionDisabled from './with-data-extraction-disabled';

let projectRoot: string;

const getSourcePath = (path: string) => join(projectRoot, 'android/app/src/main', path);

async function applyPlugin() {
  const config = withDataExtractionDisabled({ name: 'Example', slug: 'example' });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
  return {
    manifest: readFileSync(getSourcePath('AndroidManifest.xml'), 'utf8'),
    rules: readFileSync(getSourcePath('res/xml/data_extraction_rules.xml'), 'utf8'),
  };
}

beforeEach(() => {
  projectRoot = mkdtempSync(join(tmpdir(), 'nearside-plugin-'));
  mkdirSync(getSourcePath(''), { recursive: true });
  writeFileSync(
    getSourcePath('AndroidManifest.xml'),
    '<manifest><application android:name=".MainApplication" /></manifest>',
  );
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

it('points the manifest at the rules', async () => {
  const { manifest } = await applyPlugin();

  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
});

it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async (section) => {
  const { rules } = await applyPlugin();

  expect(rules.split(section)[1]).toContain('<exclude domain="root" path="."/>');
});

it('changes nothing when it runs again', async () => {
  const firstResult = await applyPlugin();

  expect(await applyPlugin()).toEqual(firstResult);
});
