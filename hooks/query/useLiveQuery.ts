import {
  NavigationContext,
  NavigationRouteContext,
  type NavigationProp,
  type ParamListBase,
} from "@react-navigation/native";
import { use, useEffectEvent, useLayoutEffect, useState } from "react";
import { onCommit, read, type Sql } from "@/lib/db/core";
import { answerReadAhead } from "./read-ahead";

const HIDDEN_REFRESH_DELAY_MS = 300;

export interface LiveQuery<Data> {
  /** The latest answer. It stays while the next one is read, so a list never flashes empty. */
  data: Data | undefined;
  failure: unknown;
  retry(): void;
}

/** Whether a screen is in view, or would be after one step back. */
function isNearFront(navigation: NavigationProp<ParamListBase>, routeKey: string | undefined): boolean {
  const { type, index, routes } = navigation.getState();
  if (routes[index]?.key !== routeKey) return type === "stack" && routes[index - 1]?.key === routeKey;
  return type === "stack" || (navigation.getParent()?.getState().index ?? 0) <= 1;
}

/**
 * Reads from the database, and again after every write or change of `key`, which must hold
 * (as JSON) whatever `query` depends on. An earlier answer never replaces a later one.
 * An `unhurried` query lets the others go first after a write, as suits a form that is about to close.
 */
export function useLiveQuery<Data>(
  key: unknown,
  query: (sql: Sql) => Promise<Data>,
  { unhurried = false } = {},
): LiveQuery<Data> {
  const navigation = use(NavigationContext);
  const routeKey = use(NavigationRouteContext)?.key;
  const keyText = JSON.stringify(key) ?? "";
  const [answer, setAnswer] = useState<{ data?: Data; failure?: unknown }>(() => ({
    data: answerReadAhead(keyText),
  }));
  const [attempt, setAttempt] = useState(0);
  const currentQuery = useEffectEvent(() => query);

  useLayoutEffect(() => {
    let latest = 0;
    let delayed: ReturnType<typeof setTimeout> | undefined;

    const show = (data: Data): void =>
      setAnswer((shown) => (shown.data === data && shown.failure === undefined ? shown : { data }));

    function refresh(): void {
      clearTimeout(delayed);
      delayed = undefined;
      latest += 1;
      const turn = latest;
      const run = currentQuery();
      read(async (sql) => {
        if (turn !== latest) return;
        const data = await run(sql);
        if (turn === latest) show(data);
      }).catch((failure: unknown) => {
        if (turn === latest) setAnswer({ failure });
      });
    }

    const ready = answerReadAhead<Data>(keyText);
    if (ready === undefined) refresh();
    else show(ready);

    // Screens further back wait a moment, so that they never hold up the one in view.
    const stopCommits = onCommit(() => {
      if (!unhurried && (!navigation || isNearFront(navigation, routeKey))) refresh();
      else delayed ??= setTimeout(refresh, HIDDEN_REFRESH_DELAY_MS);
    });
    const stopFocus = navigation?.addListener("focus", () => delayed !== undefined && refresh());
    return () => {
      latest += 1;
      clearTimeout(delayed);
      stopCommits();
      stopFocus?.();
    };
  }, [keyText, attempt, navigation, routeKey, unhurried]);

  return { data: answer.data, failure: answer.failure, retry: () => setAttempt(attempt + 1) };
}
