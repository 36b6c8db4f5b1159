import { JSONParser, TokenType } from "@streamparser/json";
import { LISTS, type ListName } from "@/lib/db/files";
import { Refusal } from "@/lib/ledger/refusal";
import { MAX_ITEM_LENGTH, refuseDepth } from "./format";
import { HEAD_KEYS } from "./head";

export interface OutlineReader {
  onHead(key: string, value: unknown): void;
  onItem(list: ListName, item: unknown): void;
  /** A list that is no list, or is given twice. */
  onBadList(list: ListName): void;
}

const isList = (key: unknown): key is ListName => LISTS.includes(key as ListName);

/** Whole items of a list, from `start`. Only the parse itself shows whether a brace ends one, so a wrong guess is halved. */
function itemsAt(text: string, start: number): { items: unknown[]; end: number } | "unfinished" | undefined {
  const opening = /\s*([{"])/y;
  opening.lastIndex = start;
  const opener = opening.exec(text)?.[1];
  if (!opener) return undefined;
  const nearest = text.indexOf(opener === "{" ? "}" : '"', opening.lastIndex) + 1;
  if (nearest === 0) return "unfinished";
  for (let reach = opener === "{" ? text.length - nearest : 0; ; reach >>= 1) {
    const end = reach === 0 ? nearest : text.lastIndexOf("}", nearest + reach) + 1;
    try {
      return { items: JSON.parse(`[${text.slice(start, end)}]`) as unknown[], end };
    } catch {
      if (end === nearest) return undefined;
    }
  }
}

/**
 * Finds the parts of a snapshot in a stream of text, and throws where that is not JSON. The streaming parser follows
 * the outline. The items within go to JSON.parse, which on a phone is some fifty times as fast.
 */
export class Outline {
  started = false;
  private readonly json = new JSONParser({
    paths: [...HEAD_KEYS.map((key) => `$.${key}`), ...LISTS.map((list) => `$.${list}.*`)],
    keepStack: false,
  });
  private readonly lists = new Set<ListName>();
  private held = "";
  private depth = 0;
  private key = "";
  private previousToken: TokenType | undefined;
  private beforeItem = false;
  private standingIn = false;
  private itemLength = 0;

  constructor(private readonly reader: OutlineReader) {
    this.json.onToken = ({ token, value }) => this.follow(token, value);
    this.json.onValue = ({ value, key, stack }) => {
      if (stack.length <= 1) reader.onHead(String(key), value);
      else if (!this.standingIn) reader.onItem(stack[1]?.key as ListName, value);
    };
  }

  write(more: string): void {
    const text = this.held + more;
    // Each piece ends at its only mark, so the last token tells where the streaming parser stands.
    const mark = /[,[\]{}]/g;
    let at = 0;
    for (;;) {
      const run = this.beforeItem ? itemsAt(text, at) : undefined;
      if (run === "unfinished") break;
      if (run) {
        this.take(run.items);
        at = run.end;
      }
      mark.lastIndex = at;
      if (!mark.test(text)) break;
      this.parse(text.slice(at, mark.lastIndex));
      at = mark.lastIndex;
    }
    this.held = text.slice(at);
    if (this.itemLength + this.held.length > MAX_ITEM_LENGTH) throw new Error("An item has no end.");
  }

  /** Whether the text was whole. */
  end(): boolean {
    this.parse(this.held);
    return this.started && this.depth === 0;
  }

  private parse(text: string): void {
    this.itemLength += text.length;
    this.beforeItem = false;
    this.json.write(text);
  }

  /** The streaming parser sees one null in their place, and so still judges the commas around them. */
  private take(items: unknown[]): void {
    for (const item of items) this.reader.onItem(this.key as ListName, item);
    this.standingIn = true;
    this.parse("null");
    this.standingIn = false;
  }

  private follow(token: TokenType, value: unknown): void {
    if (!this.started && token !== TokenType.LEFT_BRACE) throw new Refusal("storage.refused.notACopy");
    this.started = true;
    if (this.depth === 1 || (this.depth === 2 && !HEAD_KEYS.includes(this.key))) this.itemLength = 0;
    if (this.depth === 1) {
      if (this.previousToken === TokenType.COLON) this.openPart(token);
      else if (token === TokenType.STRING) this.key = String(value);
      this.previousToken = token;
    }
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth += 1;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1;
    refuseDepth(this.depth);
    this.beforeItem =
      this.depth === 2 && isList(this.key) && (token === TokenType.LEFT_BRACKET || token === TokenType.COMMA);
  }

  /** A list that is no list would otherwise read as empty. */
  private openPart(token: TokenType): void {
    if (!isList(this.key)) return;
    const isOutline = token === TokenType.LEFT_BRACKET || token === TokenType.NULL;
    if (!isOutline || this.lists.has(this.key)) this.reader.onBadList(this.key);
    this.lists.add(this.key);
  }
}
