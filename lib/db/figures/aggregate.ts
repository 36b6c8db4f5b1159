/** The one definition of what entries add up to. Every stored figure is refreshed from it. */
export const ENTRY_SUMS = `
  coalesce(sum(amount) FILTER (WHERE direction = 'in'), 0) AS total_in,
  coalesce(sum(amount) FILTER (WHERE direction = 'out'), 0) AS total_out,
  count(amount) AS entry_count`;
