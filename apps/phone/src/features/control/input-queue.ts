import type { Input, InputOf, Point } from '@nearside/protocol/features/control';

export const MAX_QUEUED_COMMAND_COUNT = 256;

type CommandInput =
  | Exclude<Input, { type: 'pointer' }>
  | (InputOf<'pointer'> & { action: 'down' | 'up' })
  | { type: 'move'; points: Map<number, Point> };

/** An input with the app that it is meant for. Moves of several pointers are one command. */
export type Command = CommandInput & { packageName: string | null };

function toCommand(input: Input, packageName: string | null): Command {
  if (input.type !== 'pointer') return { ...input, packageName };
  const { action, pointerId, x, y } = input;
  return action === 'move'
    ? { type: 'move', points: new Map([[pointerId, { x, y }]]), packageName }
    : { ...input, action, packageName };
}

/** Returns one command with the effect of both, or null when there is none. */
function mergeCommands(first: Command, second: Command): Command | null {
  if (first.packageName !== second.packageName) return null;
  if (first.type === 'move' && second.type === 'move') {
    return { ...second, points: new Map([...first.points, ...second.points]) };
  }
  if (first.type === 'scroll' && second.type === 'scroll') {
    return {
      ...second,
      deltaX: first.deltaX + second.deltaX,
      deltaY: first.deltaY + second.deltaY,
    };
  }
  if (first.type === 'pinch' && second.type === 'pinch') {
    return { ...second, scale: first.scale * second.scale };
  }
  if (first.type === 'text' && second.type === 'text') {
    return { ...second, text: first.text + second.text };
  }
  return null;
}

/** Runs commands one at a time and in order, and merges those that wait. `run` must not reject. */
export function createInputQueue(run: (command: Command) => Promise<void>) {
  let commands: Command[] = [];
  let isRunning = false;

  async function runCommands() {
    isRunning = true;
    for (let command = commands.shift(); command; command = commands.shift()) await run(command);
    isRunning = false;
  }

  return {
    /** Returns false, and drops `input`, when the queue is full. */
    add(input: Input, packageName: string | null): boolean {
      const command = toCommand(input, packageName);
      const lastCommand = commands.at(-1);
      const mergedCommand = lastCommand && mergeCommands(lastCommand, command);
      if (mergedCommand) commands[commands.length - 1] = mergedCommand;
      else if (commands.length < MAX_QUEUED_COMMAND_COUNT) commands.push(command);
      else return false;
      if (!isRunning) void runCommands();
      return true;
    },
    clear() {
      commands = [];
    },
  };
}
