export type SqlValue = string | number | Uint8Array | null;
export type Statement = readonly [sql: string, values?: readonly SqlValue[]];

export interface Database {
  /** Blobs come back as Uint8Array. Never sees half of a `commit`. */
  query<Row>(sql: string, values?: readonly SqlValue[]): Promise<Row[]>;
  /** One transaction, flushed to disk before it resolves. Throws `diskFull`. */
  commit(statements: readonly Statement[]): Promise<void>;
  close(): Promise<void>;
}

export interface Databases {
  open(name: string): Promise<Database>;
  /** Deletes a closed database. A missing one is no error. */
  remove(name: string): Promise<void>;
}
