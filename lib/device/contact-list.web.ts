export const listContacts = null;
