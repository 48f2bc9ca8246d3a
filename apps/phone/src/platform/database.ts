export type SqlValue = string | number | null;

/** One SQLite connection. Statements run in call order. */
export interface Database {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns the number of rows that it changed. */
  run(sql: string, params?: SqlValue[]): Promise<number>;
  getAll<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}
