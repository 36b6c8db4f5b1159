export const FIGURES_2 = `
  DROP TABLE day_digests;
  ALTER TABLE party_quarters RENAME TO party_stretches;
  ALTER TABLE party_stretches RENAME quarter TO stretch;

  DROP TABLE day_totals;
  CREATE TABLE day_totals (
    day INTEGER PRIMARY KEY,
    total_in INTEGER NOT NULL, total_out INTEGER NOT NULL, entry_count INTEGER NOT NULL,
    cash_in INTEGER NOT NULL, cash_out INTEGER NOT NULL,
    online_in INTEGER NOT NULL, online_out INTEGER NOT NULL,
    credit_in INTEGER NOT NULL, credit_out INTEGER NOT NULL,
    discount_in INTEGER NOT NULL, discount_out INTEGER NOT NULL,
    write_off_in INTEGER NOT NULL, write_off_out INTEGER NOT NULL
  ) STRICT;
`;
