export { ensureString as decodeText } from "ensure-string";
