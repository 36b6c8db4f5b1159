export { DRAWER_KEEPER, drawerAt, findDrawerRecord, momentAfter, type DrawerLine } from "./drawer";
export { DRAWER_FIELDS, type DrawerFields, type DrawerRecord } from "./fields";
