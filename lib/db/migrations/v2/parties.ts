export const PARTIES_2 = `
  ALTER TABLE parties ADD credit_limit INTEGER;
  ALTER TABLE parties ADD language TEXT;
  ALTER TABLE parties ADD promised_on TEXT;
  ALTER TABLE parties ADD reminded_at INTEGER;
  ALTER TABLE parties ADD archived_at INTEGER;
  ALTER TABLE parties ADD due_since INTEGER;
  ALTER TABLE parties ADD due_order INTEGER NOT NULL AS (coalesce(due_since, 9007199254740991));

  DROP INDEX parties_by_activity;
  DROP INDEX parties_by_balance;
  DROP INDEX parties_by_name;
  CREATE INDEX parties_by_activity ON parties (type, last_activity_at, id, balance) WHERE deleted_at IS NULL AND archived_at IS NULL;
  CREATE INDEX parties_by_balance ON parties (type, balance, id) WHERE deleted_at IS NULL AND archived_at IS NULL;
  CREATE INDEX parties_by_name ON parties (type, name_key, id, balance) WHERE deleted_at IS NULL AND archived_at IS NULL;
  CREATE INDEX parties_by_due ON parties (type, due_order, id, balance) WHERE deleted_at IS NULL AND archived_at IS NULL;
  CREATE INDEX parties_by_promise ON parties (promised_on) WHERE promised_on IS NOT NULL;
`;
