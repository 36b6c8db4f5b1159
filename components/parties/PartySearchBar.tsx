import type { ReactElement, ReactNode, Ref } from "react";
import type { TextInput } from "react-native";
import { SearchField, View } from "@/components/ui";
import { prepareSearch } from "@/hooks/parties/usePartyResults";
import { useLocale } from "@/hooks/shell/useLocale";

interface PartySearchBarProps {
  search: string;
  onSearch(search: string): void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
  testID: string;
  /** A button beside the field. */
  children?: ReactNode;
}

/** Stands above a list and outside it, so that neither scrolling nor new results disturb the field. */
export function PartySearchBar({ children, ...field }: PartySearchBarProps): ReactElement {
  const { t } = useLocale();
  return (
    <View className={`flex-row gap-1 border-b border-line bg-card py-2 pl-4 ${children ? "pr-2" : "pr-4"}`}>
      <View className="flex-1">
        <SearchField label={t("dashboard.search")} onFocus={prepareSearch} {...field} />
      </View>
      {children}
    </View>
  );
}
