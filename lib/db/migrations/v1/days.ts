export const DAYS = `
  CREATE TABLE day_totals (
    day INTEGER PRIMARY KEY,
    total_in INTEGER NOT NULL,
    total_out INTEGER NOT NULL,
    entry_count INTEGER NOT NULL,
    party_in INTEGER NOT NULL,
    party_out INTEGER NOT NULL
  ) STRICT;
`;
