// The primary key keeps entries on disk in the order in which they are listed.
export const ENTRIES = `
  CREATE TABLE entries (
    occurred_at INTEGER NOT NULL CHECK (occurred_at >= 0),
    created_at INTEGER NOT NULL,
    id TEXT NOT NULL,
    deleted_at INTEGER,
    party_id TEXT REFERENCES parties (id),
    direction TEXT NOT NULL CHECK (direction IN ('in', 'out')),
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 99999999999),
    note_key TEXT NOT NULL,
    note TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (occurred_at, created_at, id)
  ) STRICT, WITHOUT ROWID;

  CREATE UNIQUE INDEX entries_by_id ON entries (id);
  CREATE INDEX entries_by_party ON entries (party_id, deleted_at, occurred_at, created_at, id, direction, amount)
    WHERE party_id IS NOT NULL;
  CREATE INDEX entries_by_deletion ON entries (deleted_at) WHERE deleted_at IS NOT NULL;

  CREATE TABLE party_quarters (
    party_id TEXT NOT NULL REFERENCES parties (id) ON DELETE CASCADE,
    quarter INTEGER NOT NULL,
    total_in INTEGER NOT NULL,
    total_out INTEGER NOT NULL,
    entry_count INTEGER NOT NULL,
    last_entry_at INTEGER NOT NULL,
    PRIMARY KEY (party_id, quarter)
  ) STRICT, WITHOUT ROWID;
`;
