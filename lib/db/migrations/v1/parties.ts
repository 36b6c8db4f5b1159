// The stamp changes whenever a search key does, and so tells the search when to read the names again.
const RESTAMP = "BEGIN UPDATE party_names_stamp SET stamp = hex(randomblob(16)); END";

export const PARTIES = `
  CREATE TABLE parties (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL CHECK (type IN ('customer', 'supplier')),
    name TEXT NOT NULL CHECK (name <> ''),
    phone TEXT,
    opening_balance INTEGER NOT NULL CHECK (abs(opening_balance) <= 99999999999),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,

    name_key TEXT NOT NULL,
    phone_key TEXT NOT NULL,
    sound_key TEXT NOT NULL,

    total_in INTEGER NOT NULL DEFAULT 0,
    total_out INTEGER NOT NULL DEFAULT 0,
    entry_count INTEGER NOT NULL DEFAULT 0,
    last_entry_at INTEGER,
    balance INTEGER NOT NULL AS
      (opening_balance + iif(type = 'customer', total_out - total_in, total_in - total_out)) STORED,
    last_activity_at INTEGER NOT NULL AS (coalesce(last_entry_at, created_at)) STORED
  ) STRICT;

  CREATE INDEX parties_by_activity ON parties (type, last_activity_at, id, balance) WHERE deleted_at IS NULL;
  CREATE INDEX parties_by_balance ON parties (type, balance, id) WHERE deleted_at IS NULL;
  CREATE INDEX parties_by_name ON parties (type, name_key, id, balance) WHERE deleted_at IS NULL;

  CREATE TABLE party_names_stamp (stamp TEXT NOT NULL) STRICT;
  INSERT INTO party_names_stamp VALUES (hex(randomblob(16)));
  CREATE TRIGGER party_added AFTER INSERT ON parties ${RESTAMP};
  CREATE TRIGGER party_removed AFTER DELETE ON parties ${RESTAMP};
  CREATE TRIGGER party_renamed AFTER UPDATE OF name_key, phone_key, sound_key, deleted_at ON parties ${RESTAMP};
`;
