export type SqlValue = string | number | null;

/** Positional values, or named ones whose keys carry their "$". */
export type SqlParams = SqlValue[] | Record<`$${string}`, SqlValue>;

export type Statement = [source: string, params: SqlParams];

/** The connection, as lent to one job of the queue. */
export interface Sql {
  all<Row>(statement: string, params?: SqlParams): Promise<Row[]>;
  /** Resolves to the number of rows changed. */
  run(statement: string, params?: SqlParams): Promise<number>;
  /** Several statements, with no parameters. */
  script(statements: string): Promise<void>;
}

/** For a query that always yields one row, such as an aggregate. */
export async function onlyRow<Row>(sql: Sql, statement: string, params?: SqlParams): Promise<Row> {
  const [row] = await sql.all<Row>(statement, params);
  if (row === undefined) throw new Error("A query that always yields a row gave none.");
  return row;
}

/** Inserts rows of one shape in one call; their keys name the columns. */
export async function insertRows(sql: Sql, table: string, rows: Record<string, SqlValue>[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await sql.run(
    `INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`,
    [JSON.stringify(rows.map(Object.values))],
  );
}

export async function updateRow(
  sql: Sql,
  table: string,
  { id, ...columns }: { id: string } & Record<string, SqlValue>,
): Promise<void> {
  const assignments = Object.keys(columns).map((column) => `${column} = ?`);
  await sql.run(`UPDATE ${table} SET ${assignments.join()} WHERE id = ?`, [...Object.values(columns), id]);
}
