/** A failure whose `message` is written for the user. */
export class CliError extends Error {
  constructor(
    message: string,
    /** Identifies the cause in `--json` output. */
    readonly code = 'failed',
  ) {
    super(message);
  }
}
