export const PARTIES = `
  CREATE TABLE parties (
    id TEXT NOT NULL PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('customer', 'supplier')),
    name TEXT NOT NULL CHECK (name <> ''),
    phone TEXT,
    opening_balance INTEGER NOT NULL CHECK (abs(opening_balance) <= 99999999999),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,

    name_key TEXT NOT NULL,
    phone_key TEXT NOT NULL,

    total_in INTEGER NOT NULL DEFAULT 0,
    total_out INTEGER NOT NULL DEFAULT 0,
    entry_count INTEGER NOT NULL DEFAULT 0,
    last_entry_at INTEGER,
    balance INTEGER NOT NULL AS
      (opening_balance + iif(type = 'customer', total_out - total_in, total_in - total_out)) STORED,
    last_activity_at INTEGER NOT NULL AS (coalesce(last_entry_at, created_at)) STORED
  ) STRICT;

  CREATE INDEX parties_by_activity ON parties (type, last_activity_at, id, balance) WHERE deleted_at IS NULL;
`;
