import type { CommandDefinition } from '../command';
import { getStatusCommand } from './get-status';
import { sendTextCommand } from './send-text';

/** Every command, in the order of `--help`. */
export const COMMANDS: CommandDefinition[] = [getStatusCommand, sendTextCommand];
