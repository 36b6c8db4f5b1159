import { Database } from "node-sqlite3-wasm";

// The part of expo-sqlite that lib/db/driver.ts calls, on real SQLite in memory.

export async function openDatabaseAsync() {
  const database = new Database();
  return {
    execAsync: async (source) => database.exec(source),
    prepareAsync: async (source) => {
      const statement = database.prepare(source);
      return {
        executeAsync: async (params) => {
          const rows = statement.all(params);
          return { changes: database.get("SELECT changes() AS count").count, getAllAsync: async () => rows };
        },
        finalizeAsync: async () => statement.finalize(),
      };
    },
  };
}
