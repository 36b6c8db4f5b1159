import { onCommit, read, type Job } from "@/lib/db/core";

const MOST_ANSWERS = 12;

/** By key, as JSON. Any write outdates them all. */
const answers = new Map<string, unknown>();
onCommit(() => answers.clear());

/**
 * Reads what the next tap is likely to show, so that the live query with this key can draw it at once.
 * The key must name its query too. A failure is left for that query to meet and tell.
 */
export function readAhead(key: unknown, query: Job<unknown>): void {
  const keyText = JSON.stringify(key);
  read(async (sql) => {
    const answer = answers.get(keyText) ?? (await query(sql));
    answers.delete(keyText);
    answers.set(keyText, answer);
    const [oldest = ""] = answers.keys();
    if (answers.size > MOST_ANSWERS) answers.delete(oldest);
  }).catch(() => undefined);
}

export function answerReadAhead<Data>(keyText: string): Data | undefined {
  return answers.get(keyText) as Data | undefined;
}
