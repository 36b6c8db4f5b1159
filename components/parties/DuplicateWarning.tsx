import type { ReactElement } from "react";
import { Notice } from "@/components/ui";
import { useNamesakes } from "@/hooks/parties/useNamesakes";
import { useLocale } from "@/hooks/shell/useLocale";
import { PartyCard } from "./PartyCard";

interface DuplicateWarningProps {
  name: string;
  phone: string;
  /** The party in the form. */
  exceptId: string;
  onOpen(partyId: string): void;
}

const NO_WORDS: string[] = [];

/** It only warns: two people can share a name, and a family one phone. */
export function DuplicateWarning({
  name,
  phone,
  exceptId,
  onOpen,
}: DuplicateWarningProps): ReactElement | null {
  const { t } = useLocale();
  const namesakes = useNamesakes(name, phone, exceptId);
  if (!namesakes[0]) return null;
  return (
    <Notice
      tone="warn"
      message={t(`dashboard.duplicate.${namesakes[0].likeness}`)}
      testID="duplicate-warning"
    >
      {namesakes.map((party) => (
        <PartyCard
          key={party.id}
          party={party}
          words={NO_WORDS}
          showsType
          onChoose={({ id }) => onOpen(id)}
          testID="duplicate-party"
        />
      ))}
    </Notice>
  );
}
