/**
 * Statements that SQLite runs in one call, all or none. It has no stored procedures, so a routine is a
 * temporary view with a trigger: inserting a row runs the statements, with that row as their arguments.
 */
export interface Routine {
  statements: string[];
  /** Makes the routine on a connection. Nothing is written to the ledger's file. */
  definition: string;
  /** A statement that runs the routine for each row of a query, whose columns are its arguments in order. */
  forEach(query: string): string;
}

/** The statements name each parameter as `$parameter`. */
export function routine(name: string, parameters: string[], statements: string[]): Routine {
  return {
    statements,
    definition: `
      CREATE TEMP VIEW IF NOT EXISTS ${name} (${parameters.join()}) AS SELECT ${parameters.map(() => "NULL").join()};
      CREATE TEMP TRIGGER IF NOT EXISTS run_${name} INSTEAD OF INSERT ON ${name}
      BEGIN ${statements.join(";").replaceAll("$", "new.")}; END;`,
    forEach: (query) => `INSERT INTO ${name} ${query}`,
  };
}
