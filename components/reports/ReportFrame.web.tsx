import { useState, type ReactElement } from "react";
import { PREVIEW_ID } from "@/lib/reports/paper";
import type { ReportFrameProps } from "./ReportFrame";

/** The sandbox allows no scripts, only what the app needs to open the print dialog on the frame. */
export function ReportFrame({ html, label, onShown }: ReportFrameProps): ReactElement {
  const [hasFonts, setHasFonts] = useState(false);

  // Shown sooner, the page would be laid out in the system's fonts, and then again in its own.
  async function show({ contentDocument }: HTMLIFrameElement): Promise<void> {
    await Promise.allSettled([...(contentDocument?.fonts ?? [])].map((font) => font.load()));
    setHasFonts(true);
    onShown();
  }

  return (
    <iframe
      srcDoc={html}
      sandbox="allow-same-origin allow-modals"
      title={label}
      className={hasFonts ? "flex-1" : "hidden"}
      onLoad={({ currentTarget }) => show(currentTarget)}
      id={PREVIEW_ID}
      data-testid={PREVIEW_ID}
    />
  );
}
