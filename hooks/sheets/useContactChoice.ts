import { useState } from "react";
import { useSaving } from "@/hooks/forms/useSaving";
import { useReading, type Answer } from "@/hooks/query/useReading";
import { useLocale } from "@/hooks/shell/useLocale";
import { listContacts, type PhoneContact } from "@/lib/device/contact-list";
import { foldText, searchWords } from "@/lib/ledger/fold";
import { beginPreview } from "./handover";

export type ListedContact = PhoneContact & { ticked: boolean };

interface ContactChoice {
  contacts: Answer<unknown>;
  shown: ListedContact[];
  count: number;
  search: string;
  setSearch(search: string): void;
  toggle(id: string): void;
  failure: unknown;
  next(): void;
}

async function searchableContacts(): Promise<(PhoneContact & { key: string })[]> {
  const contacts = (await listContacts?.()) ?? [];
  return contacts.map((contact) => ({
    ...contact,
    key: foldText(`${contact.name} ${contact.phone.replace(/[ -]/g, "")}`),
  }));
}

export function useContactChoice(): ContactChoice {
  const { t } = useLocale();
  const contacts = useReading({ key: ["contacts"], tables: [], load: searchableContacts });
  const [search, setSearch] = useState("");
  const [ticked, setTicked] = useState<string[]>([]);
  const { run, failure } = useSaving();
  const words = searchWords(search);
  const all = (contacts.data ?? []).map((contact) => ({ ...contact, ticked: ticked.includes(contact.id) }));
  return {
    contacts,
    shown: all.filter(({ key }) => words.every((word) => key.includes(word))),
    count: ticked.length,
    search,
    setSearch,
    toggle: (id) =>
      setTicked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
    failure,
    next: () =>
      run(() =>
        beginPreview(({ openContacts }) =>
          openContacts(
            all.filter((contact) => contact.ticked),
            t,
          ),
        ),
      ),
  };
}
