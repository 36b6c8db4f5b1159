export const NOTES = `
  CREATE TABLE notes (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL CHECK (title <> ''),
    body TEXT NOT NULL,
    items TEXT NOT NULL CHECK (json_type(items) = 'array'),
    remind_at INTEGER,
    repeat TEXT NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly')),
    status TEXT NOT NULL CHECK (status IN ('open', 'done')),
    updated_at INTEGER NOT NULL,
    -- The rest belongs to this phone, and is in no snapshot.
    alarm_id TEXT,
    -- What the phone's clock read at remind_at, by which a change of zone is noticed.
    remind_clock TEXT,
    -- When a repeating note was last opened while overdue.
    seen_at INTEGER
  ) STRICT;
`;
