import type { ReactElement } from "react";
import { PREVIEW_ID } from "@/lib/reports/paper";
import type { ReportFrameProps } from "./ReportFrame";

const FILL = { flex: 1, border: 0 };

/** The sandbox allows no scripts, only what the app needs to open the print dialog on the frame. */
export function ReportFrame({ html, label, onShown }: ReportFrameProps): ReactElement {
  return (
    <iframe
      srcDoc={html}
      sandbox="allow-same-origin allow-modals"
      title={label}
      style={FILL}
      onLoad={onShown}
      id={PREVIEW_ID}
      data-testid={PREVIEW_ID}
    />
  );
}
