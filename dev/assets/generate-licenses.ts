/** Writes the list that the phone's About screen shows. Run it after changing a dependency. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const BUNDLED_WORKSPACES = ['apps/phone', 'packages/design', 'packages/link', 'packages/protocol'];

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** Joins hard-wrapped lines, so that the text wraps to a phone's width. */
function readLicenseFile(path: string): string {
  const paragraphs = readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function describePackage(workspace: string, name: string) {
  const nestedDirectory = join(ROOT_DIRECTORY, workspace, 'node_modules', name);
  const directory = existsSync(nestedDirectory)
    ? nestedDirectory
    : join(ROOT_DIRECTORY, 'node_modules', name);
  const { license } = readManifest(directory);
  if (!license) throw new Error(`package "${name}" declares no license`);
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readLicenseFile(join(directory, fileName)));
  return { name, license, text: texts.join('\n\n') || `Published under the ${license} licence.` };
}

const packages = BUNDLED_WORKSPACES.flatMap((workspace) =>
  Object.keys(readManifest(join(ROOT_DIRECTORY, workspace)).dependencies ?? {})
    .filter((name) => !name.startsWith('@nearside/'))
    .map((name) => describePackage(workspace, name)),
);
const uniquePackages = [...new Map(packages.map((entry) => [entry.name, entry])).values()];
uniquePackages.sort((first, second) => first.name.localeCompare(second.name, 'en'));

writeFileSync(
  join(ROOT_DIRECTORY, 'apps/phone/assets/licenses.json'),
  `${JSON.stringify(uniquePackages, null, 2)}\n`,
);
