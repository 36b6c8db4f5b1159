import { SCRIPTS } from "@/lib/phone/pdf-scripts";
import type { Printable } from "@/lib/reports/build";
import type { Delivery } from "./pdf";
import { printFrame } from "./pdf.web";

/** It stays until the next, because a phone's print dialog reads it after `print` has returned. */
let frame: HTMLIFrameElement | undefined;

async function layOut({ html }: Printable): Promise<HTMLIFrameElement> {
  const unseen = Object.assign(document.createElement("iframe"), { srcdoc: html });
  unseen.sandbox.add("allow-same-origin", "allow-modals");
  unseen.style.cssText = "position: fixed; top: 0; visibility: hidden";
  await new Promise((resolve) => {
    unseen.onload = resolve;
    document.body.append(unseen);
  });
  return unseen;
}

/** A browser makes a PDF only in its print dialog, so this goes as far as the fonts of the page that it would print. */
export async function unprintedScripts(page: Printable): Promise<string[]> {
  const unseen = await layOut(page);
  try {
    const faces = await Promise.all(
      SCRIPTS.map((script) => unseen.contentDocument?.fonts.load(`1em ${script}`)),
    );
    return SCRIPTS.filter((_, place) => !faces[place]?.length);
  } finally {
    unseen.remove();
  }
}

export async function showPage(page: Printable): Promise<Delivery> {
  frame?.remove();
  frame = await layOut(page);
  return printFrame(frame, page);
}
