export { preferences, settingsGroup, type PartyOrder, type Preferences } from "./settings";
