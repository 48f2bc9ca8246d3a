/** Users can attach the log to feedback, so it never holds content, numbers, names or keys. */
export interface Logger {
  /** `fields` holds only counts, flags and fixed identifiers such as error codes. */
  log(event: string, fields?: Record<string, string | number | boolean>): void;
}
