import { resolve } from 'node:path';
import { getErrorText } from '@nearside/protocol';
import { Command, CommanderError } from 'commander';
import packageJson from '../../package.json' with { type: 'json' };
import { CompanionUnavailableError, withCompanion } from '../main/instance/connect';
import { getDefaultDataDirectory } from '../main/instance/instance-file';
import { getApiErrorCode } from '../shared/api-error';
import type { CommandDefinition } from './command';
import { COMMANDS } from './commands';
import { CliError } from './errors';
import { formatJson, formatLine } from './output';
import { selectPhone } from './select-phone';

export interface Terminal {
  writeOut(text: string): void;
  writeErr(text: string): void;
}

interface GlobalOptions {
  dataDirectory: string;
  json?: boolean;
  phone?: string;
}

function toCliError(error: unknown, dataDirectory: string): CliError {
  if (error instanceof CliError) return error;
  if (error instanceof CompanionUnavailableError) {
    return new CliError(
      `Nearside is not running with the data directory ${resolve(dataDirectory)}. Start it, or pass --data-directory`,
      'not_running',
    );
  }
  const code = getApiErrorCode(error);
  return new CliError(getErrorText(code), code);
}

function runCommand(
  definition: CommandDefinition,
  command: Command,
  terminal: Terminal,
): Promise<void> {
  const options = command.optsWithGlobals<GlobalOptions>();
  return withCompanion(options.dataDirectory, (api) =>
    definition.run({
      api,
      options,
      args: command.args,
      selectPhone: async () => selectPhone(await api.phones.list.query(), options.phone),
      print(value, lines) {
        const outputLines = options.json ? [formatJson(value)] : lines.map(formatLine);
        terminal.writeOut(outputLines.map((line) => `${line}\n`).join(''));
      },
    }),
  );
}

/** Runs the command line `args`, and returns the exit status. */
export async function runCli(args: string[], terminal: Terminal): Promise<number> {
  const program = new Command('nearside-cli')
    .description('Controls the running Nearside companion')
    .version(packageJson.version)
    .option(
      '--data-directory <directory>',
      "the companion's data directory",
      getDefaultDataDirectory(),
    )
    .option('--phone <name>', 'the name or id of the phone, when several are paired')
    .option('--json', 'print the result as JSON')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput(terminal)
    .exitOverride();
  for (const definition of COMMANDS) {
    const command = program.command(definition.name).description(definition.description);
    definition.configure?.(command);
    command.action(() => runCommand(definition, command, terminal));
  }

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    const { json, dataDirectory } = program.opts<GlobalOptions>();
    const { code, message } = toCliError(error, dataDirectory);
    terminal.writeErr(`${json ? formatJson({ error: { code, message } }) : formatLine(message)}\n`);
    return 1;
  }
}
