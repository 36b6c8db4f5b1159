export { dropDraft, keepDraft, readDrafts } from "./drafts";
