/** Sizes are binary and limits are inclusive. */
export const KB = 1024;
export const MB = 1024 * KB;
export const GB = 1024 * MB;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const PROTOCOL_VERSION = 1;

export const MAX_PAIRING_COUNT = 5;
export const MAX_DEVICE_NAME_LENGTH = 40;
export const MAX_ENDPOINT_COUNT = 16;
export const OFFER_LIFETIME_MS = 5 * MINUTE_MS;

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
export const SILENCE_TIMEOUT_MS = 60 * SECOND_MS;

/** UTF-8 size of one frame. Its envelope still fits a Firestore document. */
export const MAX_FRAME_BYTES = 640 * KB;
export const MAX_ENVELOPE_LENGTH = 900 * KB;
export const MAX_HANDSHAKE_LENGTH = 4 * KB;

export const MAX_LAN_FILE_BYTES = GB;
export const MAX_RELAY_FILE_BYTES = 100 * MB;
export const RELAY_OBJECT_LIFETIME_MS = DAY_MS;
export const RELAY_EVENT_LIFETIME_MS = HOUR_MS;

export const MAX_FEEDBACK_LENGTH = 1000;
export const MAX_FEEDBACK_LOG_LENGTH = 64 * KB;
