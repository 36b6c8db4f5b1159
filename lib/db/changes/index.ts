export { deletedPage, type DeletedEntry, type DeletedParty, type DeletedRecord } from "./deleted";
export { DAYS_KEPT, purgeCarried, purgeExpired, type DeletedRows } from "./purge";
