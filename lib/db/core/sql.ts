export type SqlValue = string | number | null;

/** Positional values, or named ones whose keys carry their "$". */
export type SqlParams = SqlValue[] | Record<`$${string}`, SqlValue>;

export type SqlRow = Record<string, SqlValue>;

/** The connection, as lent to a job that reads. */
export interface Sql {
  all<Row>(statement: string, params?: SqlParams): Promise<Row[]>;
}

export interface SqlWriter extends Sql {
  /** Resolves to the number of rows changed. */
  run(statement: string, params?: SqlParams): Promise<number>;
  /** Several statements, with no parameters. */
  script(statements: string): Promise<void>;
}

export interface PageRequest<Key> {
  /** The last row of the page before. */
  after?: Key | undefined;
  limit: number;
}

/** The values of a JSON list that is bound in this place, to follow IN. */
export const GIVEN = "(SELECT value FROM json_each(?))";

/** For a query that always yields one row, such as an aggregate. */
export async function onlyRow<Row>(sql: Sql, statement: string, params?: SqlParams): Promise<Row> {
  const [row] = await sql.all<Row>(statement, params);
  if (row === undefined) throw new Error("A query that always yields a row gave none.");
  return row;
}

/** A query's rows as objects of these keys and columns. They cross from SQLite as one text, which is far faster. */
export async function jsonRows<Row>(
  sql: Sql,
  pairs: string,
  query: string,
  params?: SqlParams,
): Promise<Row[]> {
  const statement = `SELECT json_group_array(json_object(${pairs})) AS text FROM (${query}) HAVING count(*) > 0`;
  // No row takes one trip to SQLite's thread, and one row takes three.
  const [row] = await sql.all<{ text: string }>(statement, params);
  return row ? (JSON.parse(row.text) as Row[]) : [];
}

/** Binds rows of one shape as one text; their keys name the columns. */
async function withRows(
  sql: SqlWriter,
  rows: SqlRow[],
  statement: (columns: string[], values: string[]) => string,
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const values = columns.map((_, index) => `value ->> ${index}`);
  await sql.run(statement(columns, values), [JSON.stringify(rows.map(Object.values))]);
}

export function insertRows(sql: SqlWriter, table: string, rows: SqlRow[]): Promise<void> {
  return withRows(
    sql,
    rows,
    (columns, values) => `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
  );
}

/** Each row starts with its id. */
export function updateRows(sql: SqlWriter, table: string, rows: SqlRow[]): Promise<void> {
  return withRows(
    sql,
    rows,
    ([, ...columns], [id, ...values]) =>
      `UPDATE ${table} SET (${columns.join()}) = (${values.join()}) FROM json_each(?) WHERE ${table}.id = ${id}`,
  );
}
