export const BACKUP_INTERVAL_MINUTES = 15;
export const LONGEST_RETRY_MINUTES = 60;

/** The most that Firebase takes in one REST write. */
export const MAX_BACKUP_BYTES = 256_000_000;

/** Rules for a database used without its secret: a record can be reached by its key, and never listed or deleted. */
export const KEY_ONLY_RULES = `{"rules": {"backups": {"$key": {
  ".read": "$key.length === 64",
  ".write": "$key.length === 64 && newData.exists()"
}}}}`;
