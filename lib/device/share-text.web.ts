import type { TextDelivery } from "./share-text";

/** Desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<TextDelivery> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return "copied";
  }
  try {
    await navigator.share({ text });
    return "offered";
  } catch (failure) {
    if ((failure as Error).name !== "AbortError") throw failure;
    return "declined";
  }
}
