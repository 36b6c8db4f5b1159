/** In another tab, so that a form keeps what was typed. */
export async function openWebPage(url: string): Promise<void> {
  window.open(url, "_blank", "noopener");
}
