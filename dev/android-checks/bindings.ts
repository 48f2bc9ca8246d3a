import { join } from 'node:path';
import typescript from 'typescript';
import { checkEachModule, listCaptures, listFiles, readTextFiles } from './workspace';

// Both sides are reduced to lines such as `module NearsideLink`, `async function start` and
// `event onChange`. Parameter types are not compared.

function listKotlinMembers(source: string): string[] {
  const eventLists = listCaptures(source, /\bEvents\(([^)]*)\)/g);
  return [
    ...listCaptures(source, /\bName\("(\w+)"\)/g).map((name) => `module ${name}`),
    ...listCaptures(source, /\bFunction(?:<.*>)?\("(\w+)"/g).map((name) => `function ${name}`),
    ...listCaptures(source, /\bAsyncFunction(?:<.*>)?\("(\w+)"/g).map(
      (name) => `async function ${name}`,
    ),
    ...listCaptures(eventLists.join(), /"(\w+)"/g).map((name) => `event ${name}`),
  ];
}

function listBindingMembers(source: string): string[] {
  const members = listCaptures(source, /requireNativeModule<\w+>\(\s*'(\w+)'/g).map(
    (name) => `module ${name}`,
  );

  function visitNode(node: typescript.Node): void {
    if (typescript.isMethodDeclaration(node)) {
      const isAsync = node.type?.getText().startsWith('Promise<');
      members.push(`${isAsync ? 'async function' : 'function'} ${node.name.getText()}`);
    } else if (typescript.isTypeAliasDeclaration(node) && node.name.text.endsWith('Events')) {
      const events = typescript.isTypeLiteralNode(node.type) ? [...node.type.members] : [];
      members.push(...events.map((event) => `event ${event.name?.getText()}`));
    } else {
      node.forEachChild(visitNode);
    }
  }

  visitNode(typescript.createSourceFile('index.ts', source, typescript.ScriptTarget.Latest, true));
  return members;
}

/** Lists the names, and the kinds of function, in which a binding differs from its Kotlin definition. */
export function compareBinding(kotlinSource: string, bindingSource: string): string[] {
  const kotlinMembers = listKotlinMembers(kotlinSource);
  const bindingMembers = listBindingMembers(bindingSource);
  return [
    ...kotlinMembers
      .filter((member) => !bindingMembers.includes(member))
      .map((member) => `index.ts lacks ${member}`),
    ...bindingMembers
      .filter((member) => !kotlinMembers.includes(member))
      .map((member) => `Kotlin lacks ${member}`),
  ];
}

export function checkBindings(): Promise<string[]> {
  return checkEachModule(async (directory) => {
    const kotlinSources = await readTextFiles(
      await listFiles(join(directory, 'android/src'), 'Module.kt'),
    );
    const bindingSources = await readTextFiles(await listFiles(directory, 'index.ts'));
    return compareBinding(kotlinSources.join('\n'), bindingSources.join('\n'));
  });
}
