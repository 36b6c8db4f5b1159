// Only the history is in a snapshot. The other tables belong to this phone.
export const CHANGES_2 = `
  CREATE TABLE history (
    id TEXT NOT NULL PRIMARY KEY,
    list TEXT NOT NULL,
    record_id TEXT NOT NULL,
    serial INTEGER NOT NULL,
    deed TEXT NOT NULL CHECK (deed IN ('edited', 'deleted', 'restored')),
    changed_at INTEGER NOT NULL,
    party_id TEXT,
    earlier TEXT NOT NULL CHECK (json_type(earlier) = 'object'),
    former_party_id TEXT AS (earlier ->> 'partyId')
  ) STRICT;
  CREATE INDEX history_by_record ON history (list, record_id, serial);
  CREATE INDEX history_by_party ON history (party_id, changed_at, serial, id) WHERE party_id IS NOT NULL;
  CREATE INDEX history_by_former_party ON history (former_party_id, changed_at, serial, id)
    WHERE former_party_id IS NOT NULL;

  CREATE TABLE batches (
    id TEXT NOT NULL PRIMARY KEY,
    made_at INTEGER NOT NULL,
    steps TEXT NOT NULL,
    unseen INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX batches_unseen ON batches (unseen) WHERE unseen = 1;

  CREATE TABLE journal (
    revision INTEGER PRIMARY KEY,
    made_at INTEGER NOT NULL,
    steps TEXT
  ) STRICT;
  CREATE TRIGGER batch_made AFTER INSERT ON batches BEGIN
    INSERT INTO journal SELECT number + 1, new.made_at, iif(length(new.steps) < 100000, new.steps, NULL) FROM revision;
    DELETE FROM journal WHERE revision <= (SELECT number FROM revision) - 5000;
  END;

  CREATE TABLE expiry_days (
    list TEXT NOT NULL,
    id TEXT NOT NULL,
    since INTEGER NOT NULL,
    day TEXT NOT NULL,
    PRIMARY KEY (list, id, since, day)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE drafts (
    id TEXT NOT NULL PRIMARY KEY,
    typed_at INTEGER NOT NULL,
    content TEXT NOT NULL CHECK (json_valid(content))
  ) STRICT;
`;
