import type { Printable } from "@/lib/reports/build";
import { PREVIEW_ID } from "@/lib/reports/paper";
import type { Delivery } from "./pdf";

/** It stays until the next, because a phone's print dialog reads it after `print` has returned. */
let unseen: { printable: Printable; frame: HTMLIFrameElement } | undefined;

/** A long table is laid out once, for the paper. */
const ONLY_ON_PAPER = "<style>@media screen { table { display: none } }</style>";

async function unseenFrame(printable: Printable): Promise<HTMLIFrameElement> {
  if (unseen?.printable === printable) return unseen.frame;
  unseen?.frame.remove();
  const frame = document.createElement("iframe");
  frame.src = URL.createObjectURL(new Blob([printable.html, ONLY_ON_PAPER], { type: "text/html" }));
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position: fixed; top: 0; visibility: hidden";
  frame.dataset.testid = "report-file";
  unseen = { printable, frame };
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  URL.revokeObjectURL(frame.src);
  return frame;
}

/** The page that would be printed, with its fonts loaded: the preview's, if that shows all of it. */
export async function preparePdf(printable: Printable): Promise<Window> {
  const preview = document.querySelector<HTMLIFrameElement>(`#${PREVIEW_ID}`);
  const page = (preview?.srcdoc === printable.html ? preview : await unseenFrame(printable)).contentWindow;
  if (!page) throw new Error("The report's frame is gone.");
  await Promise.all([...page.document.fonts].map((font) => font.load()));
  return page;
}

/** A browser makes a PDF only in its print dialog. */
export async function savePdf(printable: Printable): Promise<Delivery> {
  const page = await preparePdf(printable);
  // The dialog names the file after the tab.
  const { title } = document;
  document.title = printable.fileName;
  page.print();
  document.title = title;
  return "asked";
}

export const sharePdf = savePdf;
