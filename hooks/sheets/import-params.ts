/** With "file", the file has been read already, and waits in `handover`. */
export interface ImportParams {
  from: "file" | "pasted" | "contacts";
}
