import { Contact, ContactField, ContactsSortOrder, requestPermissionsAsync } from "expo-contacts";
import { Refusal } from "@/lib/ledger/refusal";

export interface PhoneContact {
  id: string;
  name: string;
  phone: string;
}

/** Every contact that has a name; null where there are no contacts. The system's own picker takes only one. */
export const listContacts: (() => Promise<PhoneContact[]>) | null = async () => {
  if (!(await requestPermissionsAsync()).granted) throw new Refusal("sheets.contacts.refused");
  const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES], {
    sortOrder: ContactsSortOrder.GivenName,
  });
  return contacts.flatMap(({ id, fullName, phones }) =>
    fullName?.trim() ? { id, name: fullName, phone: phones?.[0]?.number ?? "" } : [],
  );
};
