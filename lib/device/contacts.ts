import { Contact, requestPermissionsAsync } from "expo-contacts";
import { Refusal } from "@/lib/ledger/refusal";

type PickContact = () => Promise<{ name: string; phone: string } | null>;

/** Opens the system's contact picker; null where there is none. */
export const pickContact: PickContact | null = async () => {
  if (!(await requestPermissionsAsync()).granted) throw new Refusal("parties.contactsRefused");
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
  return { name: name ?? "", phone: phones[0]?.number ?? "" };
};
