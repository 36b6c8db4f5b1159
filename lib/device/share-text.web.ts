/** Desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<"offered" | "copied"> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return "copied";
  }
  await navigator.share({ text }).catch((failure: Error) => {
    if (failure.name !== "AbortError") throw failure;
  });
  return "offered";
}
