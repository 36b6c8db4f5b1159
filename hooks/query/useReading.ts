import {
  NavigationContext,
  NavigationRouteContext,
  type NavigationProp,
  type ParamListBase,
} from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { use } from "react";
import { optionsOf, queryClient, type Reading } from "./client";

export interface Answer<Data> {
  /** It stays while the next one is read, so a list never flashes empty. */
  data: Data | undefined;
  failure: unknown;
  retry(): void;
}

export interface ReadingOptions {
  /** After a commit it lets the others go first, as suits a form that is about to close. */
  unhurried?: boolean;
  enabled?: boolean;
}

/** Whether a screen is in view, or would be after one step back. */
function isNearFront(navigation: NavigationProp<ParamListBase>, routeKey: string | undefined): boolean {
  const { type, index, routes } = navigation.getState();
  if (routes[index]?.key !== routeKey) return type === "stack" && routes[index - 1]?.key === routeKey;
  return type === "stack" || (navigation.getParent()?.getState().index ?? 0) <= 1;
}

/** Reads from the database, and again after a commit to its tables. `isBehind` means that `data` answers an earlier key. */
export function useReading<Data>(
  reading: Reading<Data>,
  { unhurried = false, enabled = true }: ReadingOptions = {},
): Answer<Data> & { isBehind: boolean } {
  const navigation = use(NavigationContext);
  const routeKey = use(NavigationRouteContext)?.key;
  const isUrgent = (): boolean => !unhurried && (!navigation || isNearFront(navigation, routeKey));
  const { data, error, isPlaceholderData, refetch } = useQuery(
    { ...optionsOf(reading, isUrgent), enabled, placeholderData: keepPreviousData },
    queryClient,
  );
  return {
    data: error ? undefined : data,
    failure: error ?? undefined,
    isBehind: isPlaceholderData,
    retry: () => void refetch(),
  };
}
