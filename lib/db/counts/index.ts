export type { DrawerRecord } from "./fields";
