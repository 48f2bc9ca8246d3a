import { expect, it } from 'vitest';
import { compareBinding } from './bindings';

const KOTLIN = `
  Name("Example")
  Events("onChange")
  Function("isReady") { true }
  AsyncFunction<Unit>("start") { }
`;
const BINDING = `
  type ExampleEvents = { onChange(): void };
  declare class ExampleModule extends NativeModule<ExampleEvents> {
    isReady(): boolean;
    start(): Promise<void>;
  }
  export const Example = requireNativeModule<ExampleModule>('Example');
`;

it('accepts a binding that matches its definition', () => {
  expect(compareBinding(KOTLIN, BINDING)).toEqual([]);
});

it.each([
  ['"Example"', '"Other"', 'Kotlin lacks module Example'],
  ['"onChange"', '"onUpdate"', 'Kotlin lacks event onChange'],
  ['AsyncFunction<Unit>', 'Function', 'Kotlin lacks async function start'],
  ['"isReady"', '"isIdle"', 'index.ts lacks function isIdle'],
])('reports a change from %s to %s', (original, replacement, expectedProblem) => {
  expect(compareBinding(KOTLIN.replace(original, replacement), BINDING)).toContain(expectedProblem);
});
