import type { Command } from 'commander';
import type { CompanionApi } from '../main/instance/connect';
import type { PhoneSummary } from '../main/phones';

export interface CommandContext<Options = object> {
  api: CompanionApi;
  options: Options;
  /** The positional arguments. */
  args: string[];
  /** Returns the phone that `--phone` names, or the only paired one. */
  selectPhone(): Promise<PhoneSummary>;
  /** Writes `value` with `--json`, and otherwise `lines`. */
  print(value: unknown, lines: string[]): void;
}

export interface CommandDefinition<Options = object> {
  name: string;
  description: string;
  /** Declares the command's own options and arguments. */
  configure?(command: Command): unknown;
  /** Throws a `CliError` or a `LinkError` unless the job succeeded. */
  run(context: CommandContext<Options>): Promise<void>;
}

export function defineCommand<Options extends object>(definition: CommandDefinition<Options>) {
  return definition;
}
