/** The browser fetches the spreadsheet code, a bundle of its own, when it is first wanted. */
export function loadSheets(): Promise<typeof import("./engine")> {
  return import("./engine");
}
