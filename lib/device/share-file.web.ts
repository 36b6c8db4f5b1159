/** The browser reads the file after the click, and gives no sign of when it has. */
const KEEP_ADDRESS_MS = 60_000;

export function downloadFile(content: Blob, name: string): void {
  const link = Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(content),
    download: name,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
