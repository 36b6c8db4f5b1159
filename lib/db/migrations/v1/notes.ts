export const NOTES = `
  CREATE TABLE notes (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL CHECK (title <> ''),
    body TEXT NOT NULL,
    items TEXT NOT NULL CHECK (json_type(items) = 'array'),
    remind_at INTEGER,
    repeat TEXT NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly')),
    alarm_id TEXT,
    status TEXT NOT NULL CHECK (status IN ('open', 'done')),
    updated_at INTEGER NOT NULL
  ) STRICT;
`;
