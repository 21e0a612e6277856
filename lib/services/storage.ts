export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SqlConnection {
  /** Runs one statement, and returns each row as an array of column values. */
  execute(sql: string, params: unknown[]): Promise<unknown[][]>;
}
