// Names the batches that were imports, for as long as they can be undone. A batch's own row is written last.
export const IMPORTS_2 = `
  CREATE TABLE imports (
    batch_id TEXT NOT NULL PRIMARY KEY REFERENCES batches (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    name TEXT NOT NULL,
    parties INTEGER NOT NULL,
    entries INTEGER NOT NULL
  ) STRICT;
`;
