import type { Unsubscribe } from '@nearside/link';

export interface AlarmVolume {
  level: number;
  maxLevel: number;
  /** True while Do Not Disturb blocks alarms. `level` is then 0 instead of the user's setting. */
  isMuted: boolean;
}

/** Plays on the alarm stream, which the silent and vibrate modes do not affect. */
export interface Ringer {
  getVolume(): Promise<AlarmVolume>;
  setVolume(level: number): Promise<void>;
  /** Loops the sound and the vibration, and posts a notification with a Stop button. */
  start(notification: { title: string; body: string }): Promise<void>;
  /** Also removes a notification that an earlier process left. */
  stop(): Promise<void>;
  /** The user tapped or dismissed the notification. */
  onStopRequest(listener: () => void): Unsubscribe;
}
