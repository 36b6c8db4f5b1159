import type { Instant } from "@/lib/ledger/types";
import type { Batch } from "../changes/apply";
import type { Sql } from "../core/sql";

// A draft is what is typed into an open form. It goes by the id of the record that the form would save.

interface Typed {
  id: string;
  typedAt: Instant;
}

export async function keepDraft({ sql, touched }: Batch, draft: Typed): Promise<void> {
  await sql.run("INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)", [
    draft.id,
    draft.typedAt,
    JSON.stringify(draft),
  ]);
  touched.add("drafts");
}

export async function dropDraft({ sql, touched }: Batch, id: string): Promise<void> {
  if ((await sql.run("DELETE FROM drafts WHERE id = ?", [id])) > 0) touched.add("drafts");
}

/** Latest first. */
export async function readDrafts<Content extends Typed>(sql: Sql): Promise<Content[]> {
  const rows = await sql.all<{ content: string }>("SELECT content FROM drafts ORDER BY typed_at DESC");
  return rows.map(({ content }) => JSON.parse(content) as Content);
}
