export type SharedItem =
  { type: 'text'; text: string } | { type: 'file'; uri: string; mime: string };

/** What other apps send to Nearside through Android's share sheet. */
export interface ShareIntake {
  /** Returns the latest share's items once. A URL is a `text` item. */
  takeItems(): SharedItem[];
}
