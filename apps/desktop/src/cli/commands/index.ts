import type { CommandDefinition } from '../command';
import { getStatusCommand } from './get-status';

/** Every command, in the order of `--help`. */
export const COMMANDS: CommandDefinition[] = [getStatusCommand];
