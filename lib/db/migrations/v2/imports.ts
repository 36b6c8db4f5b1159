export const IMPORTS_2 = `
  CREATE TABLE imports (batch_id TEXT NOT NULL PRIMARY KEY) STRICT;
`;
