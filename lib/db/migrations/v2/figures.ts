export const FIGURES_2 = `
  DROP TABLE day_digests;
  ALTER TABLE party_quarters RENAME TO party_stretches;
  ALTER TABLE party_stretches RENAME quarter TO stretch;
`;
