import { presentContactPickerAsync } from "expo-contacts/legacy";
import type { pickContact as pickOnAndroid } from "./contacts";

/**
 * This picker hands over the chosen contact itself, and needs no permission. `Contact.presentPicker` gives only an id,
 * which limited access then forbids us to look up.
 */
export const pickContact: typeof pickOnAndroid = async () => {
  const contact = await presentContactPickerAsync();
  if (!contact) return null;
  // It leaves out `name`, whatever its types say.
  const { firstName, middleName, lastName, company = "", phoneNumbers } = contact;
  return {
    name: [firstName, middleName, lastName].filter(Boolean).join(" ") || company,
    phone: phoneNumbers?.[0]?.number ?? "",
  };
};
