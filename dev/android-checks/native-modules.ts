import { basename, dirname, join, parse } from 'node:path';
import {
  checkEachModule,
  listCaptures,
  listFiles,
  listModuleNames,
  readTextFiles,
  runExpoScript,
} from './workspace';

export async function checkAutolinking(): Promise<string[]> {
  const output = await runExpoScript('autolinking', ['resolve', '--platform', 'android', '--json']);
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  const linkedNames = modules.map(({ packageName }) => packageName);
  return (await listModuleNames())
    .filter((name) => !linkedNames.includes(name))
    .map((name) => `${name} is not linked`);
}

function listClassNames(kotlinSource: string): string[] {
  const [packageName] = listCaptures(kotlinSource, /^package (\S+)/gm);
  return listCaptures(kotlinSource, /^(?:\w+ )*class (\w+)/gm).map(
    (name) => `${packageName}.${name}`,
  );
}

/** Returns `type/name` for each resource that the XML file defines. */
function listResources(path: string, xml: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  if (type !== 'values') return [`${type}/${parse(path).name}`];
  return [...xml.matchAll(/<([\w-]+) name="([\w.]+)"/g)].map(([, tag, name]) => `${tag}/${name}`);
}

async function listUndefinedReferences(moduleDirectory: string): Promise<string[]> {
  const sourceDirectory = join(moduleDirectory, 'android/src/main');
  const kotlinSources = await readTextFiles(await listFiles(sourceDirectory, '.kt'));
  const xmlPaths = await listFiles(sourceDirectory, '.xml');
  const xmlSources = await readTextFiles(xmlPaths);
  const xml = xmlSources.join('\n');
  const moduleConfigs = await readTextFiles([join(moduleDirectory, 'expo-module.config.json')]);

  const definitions = new Set([
    ...kotlinSources.flatMap(listClassNames),
    ...xmlPaths.flatMap((path, index) => listResources(path, xmlSources[index] ?? '')),
  ]);
  const references = [
    ...listCaptures(moduleConfigs.join(), /"(app\.nearside\.[\w.]+)"/g),
    ...listCaptures(
      xml,
      /<(?:activity|service|receiver|provider)\s[^>]*?android:name="(app\.nearside\.[\w.]+)"/g,
    ),
    ...listCaptures(xml, /"@(\w+\/[\w.]+)"/g),
    ...listCaptures(kotlinSources.join('\n'), /(?<![\w.])R\.(\w+\.\w+)/g).map((name) =>
      name.replace('.', '/'),
    ),
  ];
  return references
    .filter((name) => !definitions.has(name))
    .map((name) => `${name} is not defined`);
}

/** Checks that the classes and resources that each module names exist in that module. */
export function checkManifests(): Promise<string[]> {
  return checkEachModule(listUndefinedReferences);
}
