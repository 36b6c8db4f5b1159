export const MODES_2 = `
  ALTER TABLE entries ADD mode TEXT NOT NULL DEFAULT 'cash'
    CHECK (mode IN ('cash', 'online') OR (mode IN ('credit', 'discount', 'write-off') AND party_id IS NOT NULL));
  CREATE INDEX entries_waived ON entries (party_id, occurred_at) WHERE mode IN ('discount', 'write-off');

  CREATE TABLE drawer (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('count', 'to-bank', 'from-bank')),
    amount INTEGER NOT NULL CHECK (amount BETWEEN 0 AND 99999999999),
    occurred_at INTEGER NOT NULL,
    note TEXT NOT NULL,
    banknotes TEXT NOT NULL CHECK (json_type(banknotes) = 'array'),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER
  ) STRICT;
  CREATE INDEX drawer_by_time ON drawer (occurred_at, created_at, id) WHERE deleted_at IS NULL;
`;

/** For entries that were written before there were modes, in a database or a snapshot. */
export const GIVE_FIRST_MODES = `
  UPDATE entries SET mode = 'credit'
  WHERE direction = (SELECT iif(type = 'customer', 'out', 'in') FROM parties WHERE parties.id = party_id);
`;
