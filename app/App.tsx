import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { FeedbackHost } from "@/components/shell/FeedbackHost";
import { Providers } from "@/components/shell/Providers";
import { Awaiting } from "@/components/ui";
import { useStartup } from "@/hooks/useStartup";
import { Navigation } from "./Navigation";

void preventAutoHideAsync();

export function App(): ReactElement {
  const startup = useStartup();
  useEffect(() => {
    if (startup.stage !== "opening") hide();
  }, [startup.stage]);
  return (
    <Providers>
      {startup.stage === "ready" && <Navigation />}
      {startup.stage === "failed" && <Awaiting query={startup} />}
      <FeedbackHost />
    </Providers>
  );
}
