import type { CommandDefinition } from '../command';
import { getStatusCommand } from './get-status';
import { sendTextCommand } from './send-text';
import { sendFileCommand } from './send-file';
import { listNotificationsCommand } from './list-notifications';
import { listPhotosCommand } from './list-photos';
import { pullPhotoCommand } from './pull-photo';
import { ringPhoneCommand } from './ring-phone';
import { openLinkCommand } from './open-link';

/** Every command, in the order of `--help`. */
export const COMMANDS: CommandDefinition[] = [
  getStatusCommand,
  sendTextCommand,
  listNotificationsCommand,
  sendFileCommand,
  listPhotosCommand,
  pullPhotoCommand,
  ringPhoneCommand,
  openLinkCommand,
];
