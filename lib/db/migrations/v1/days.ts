export const DAYS = `
  CREATE TABLE day_totals (
    day INTEGER PRIMARY KEY,
    total_in INTEGER NOT NULL,
    total_out INTEGER NOT NULL,
    entry_count INTEGER NOT NULL,
    party_in INTEGER NOT NULL,
    party_out INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE day_digests (
    day INTEGER NOT NULL REFERENCES day_totals (day) ON DELETE CASCADE,
    direction TEXT NOT NULL,
    with_party INTEGER NOT NULL,
    total_in INTEGER NOT NULL,
    total_out INTEGER NOT NULL,
    entry_count INTEGER NOT NULL,
    notes TEXT NOT NULL,
    amounts TEXT NOT NULL,
    PRIMARY KEY (day, direction, with_party)
  ) STRICT;
`;
