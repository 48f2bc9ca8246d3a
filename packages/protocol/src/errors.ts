/** Every error code, with the text that users see for it on either device. */
const ERROR_TEXTS = {
  // Link
  offline: 'Not connected',
  paused: 'Nearside is paused on the phone',
  timeout: 'The other device did not answer in time',
  outcome_unknown: 'The connection was lost before the other device confirmed',
  cancelled: 'Cancelled',
  unsupported: 'Update Nearside on both devices to use this',
  update_required: 'Update Nearside on both devices to connect',
  invalid_request: 'The other device did not understand the request',
  feature_disabled: 'Turned off in Nearside on the phone',
  model_unsupported: 'Not supported on this phone',
  permission_needed: 'Permission needed',
  local_network_required: 'Local network required',
  not_found: 'It is no longer there',
  internal: 'Something went wrong. Try again',

  // Pairing and backend
  code_expired: 'Code expired — refresh it on your computer',
  code_malformed: 'A code has 8 letters and digits',
  unreachable: 'Could not reach your computer',
  pairing_declined: 'Pairing was cancelled on the other device',
  pairing_rejected: 'Pairing rejected',
  pairing_revoked: 'These devices are no longer paired',
  pairing_limit: 'You can pair up to 5 computers. Unpair one to add another',
  rate_limited: 'Too many tries. Wait a minute and try again',
  backend_unreachable: 'Could not reach the relay',

  // Desktop settings
  directory_unusable:
    'Nearside cannot save to that folder. Enter the full path of a folder you can write to',

  // Object store
  too_large: 'Too large to send',
  unavailable: 'Not available right now',
  expired: 'It expired before it arrived',

  // Messages
  text_too_long: 'Too long. A text can have up to 1,600 characters',
  text_empty: 'There is nothing to send',
  number_invalid: 'Not a full phone number. Add the area code, or + and the country code',
  text_expired: 'It waited 10 minutes without a connection',
  text_partly_sent: 'Only part of it was sent',
  text_blocked: 'The phone did not allow it',
  sim_unavailable: 'That SIM is not in the phone',
  no_service: 'The phone has no mobile service',
  carrier_error: 'The mobile network reported an error',
  mobile_data_needed: 'Picture and group messages need mobile data on the phone',
  picture_unreadable: 'That picture could not be read',

  // Notifications
  listener_disconnected:
    'Android is not passing on notifications. On the phone, turn Notification access for Nearside off and on again',

  // Calls
  call_unavailable: 'Call audio cannot reach the computer over Bluetooth',
  call_in_progress: 'The phone is already in a call',
  call_emergency: 'Dial emergency numbers on the phone itself',
  call_service_code: 'Dial codes with * or # on the phone itself',
  call_failed: 'The phone did not start the call. Check its screen and its mobile service',
  call_ended: 'That call has already ended',
  call_waiting: 'Answer or decline the waiting call first',
  call_control_failed: 'That did not work from here. Use the phone for this call',

  // Transfers
  file_too_large: 'Files can be up to 1 GB each',
  too_many_files: 'You can send up to 20,000 files at a time',
  no_files: 'There are no files to send',
  mobile_data_disabled:
    'The phone is on mobile data. Connect it to Wi-Fi, or allow mobile data in Nearside',
  source_missing: 'The file was moved or deleted',
  source_changed: 'The file changed while it was being sent',
  source_unreadable: 'The file could not be read',
  storage_full: 'Not enough free space to save it',
  storage_unwritable: 'The file could not be saved',
  transfer_corrupt: 'It was damaged on the way',
  transfer_stalled: 'The other device was out of reach for 10 minutes',
  no_app_for_file: 'No app can open this file',

  // Screen, control and apps
  screen_busy: 'The phone is sharing its screen with another computer',
  phone_locked: 'Unlock your phone first',
  screen_protected: 'For your safety, this screen only works on the phone itself',
  no_text_field: 'Select a text field on the phone first',
  app_not_installed: 'That app is not on the phone, or cannot be opened',

  // Clipboard and links
  clipboard_empty: 'Copy some text or an image first',
  clipboard_sensitive: 'What you copied is marked as private, so it was not sent',
  clipboard_too_large: 'Too large for the clipboard. Text can be up to 100 KB, an image up to 5 MB',
  clipboard_superseded: 'Something newer was copied on the other device',
  clipboard_unavailable: 'Nearside cannot use the clipboard on the computer',
  link_invalid: 'Not a web address. Only http and https links can be sent',
  link_too_long: 'Too long. A link can have up to 8,000 characters',
  no_browser: 'No app can open this link',

  // Find my phone
  alarms_muted: 'The phone cannot ring, because its Do Not Disturb mode blocks alarms',
} as const;

export type ErrorCode = keyof typeof ERROR_TEXTS;

/** An expected failure. `code` crosses the link; `message` stays on this device. */
export class LinkError extends Error {
  override name = 'LinkError';

  constructor(
    readonly code: ErrorCode,
    message: string = code,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Maps a code that this version does not know to `internal`. */
export function parseErrorCode(value: unknown): ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_TEXTS, value)
    ? (value as ErrorCode)
    : 'internal';
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof LinkError ? error.code : 'internal';
}

export function getErrorText(code: ErrorCode): string {
  return ERROR_TEXTS[code];
}
