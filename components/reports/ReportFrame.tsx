import type { ReactElement } from "react";
import { WebView } from "react-native-webview";
import { PREVIEW_ID } from "@/lib/reports/paper";

export interface ReportFrameProps {
  html: string;
  label: string;
  onShown(): void;
  /** The phone ended the web view's process, as it does when memory is short. */
  onLost(): void;
}

// An address outside this list is not refused, but opened in the phone's browser.
const ALL_ORIGINS = ["*"];

/** Android's web view cannot show a PDF, so this shows the page that the PDF is printed from. */
export function ReportFrame({ html, label, onShown, onLost }: ReportFrameProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      dataDetectorTypes={["none"]}
      cacheEnabled={false}
      onLoadEnd={onShown}
      onRenderProcessGone={onLost}
      onContentProcessDidTerminate={onLost}
      aria-label={label}
      testID={PREVIEW_ID}
    />
  );
}
