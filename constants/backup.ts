export const BACKUP_INTERVAL_MINUTES = 15;
export const LONGEST_RETRY_MINUTES = 60;

/** The most that Firebase takes in one REST write. */
export const MAX_BACKUP_BYTES = 256_000_000;
/** About as many as fit in that with no notes. A larger ledger is refused before any of it is read. */
export const MAX_BACKUP_ENTRIES = 950_000;

/** Firebase's locked mode: only the database's secret gets in. */
export const LOCKED_RULES = `{"rules": {".read": false, ".write": false}}`;

/** Rules for a database used without its secret: a record can be reached by its key, and never listed or deleted. */
export const KEY_ONLY_RULES = `{"rules": {"backups": {"$key": {
  ".read": "$key.length === 64",
  ".write": "$key.length === 64 && newData.exists()"
}}}}`;
