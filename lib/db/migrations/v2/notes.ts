export const NOTES_2 = `
  ALTER TABLE notes ADD created_at INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE notes ADD deleted_at INTEGER;
  UPDATE notes SET created_at = updated_at;
`;
