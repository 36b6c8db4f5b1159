import { databaseFolder } from "./expo-sqlite";

// A phone's files, picker and share sheet, in memory: the part of them that lib/device calls.

export const phone = { files: new Map(), picked: undefined, folder: undefined, shared: [] };

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join("/");

export class Directory {
  static async pickDirectoryAsync() {
    if (!phone.folder) throw new Error("The file picker was cancelled by the user");
    return new Directory(phone.folder);
  }
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  exists = true;
  create() {}
  list() {
    if (this.uri !== "file:///documents/SQLite") throw new Error(`No folder ${this.uri}`);
    return databaseFolder();
  }
  delete() {
    for (const uri of phone.files.keys()) if (uri.startsWith(this.uri)) phone.files.delete(uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get size() {
    return phone.files.get(this.uri).length;
  }
  create() {
    phone.files.set(this.uri, Buffer.alloc(0));
  }
  delete() {
    phone.files.delete(this.uri);
  }
  async copy(target) {
    const name = target instanceof Directory ? `/${this.uri.split("/").at(-1)}` : "";
    phone.files.set(target.uri + name, phone.files.get(this.uri));
  }
  open() {
    let offset = 0;
    return {
      readBytes: (length) => phone.files.get(this.uri).subarray(offset, (offset += length)),
      writeBytes: (bytes) => phone.files.set(this.uri, Buffer.concat([phone.files.get(this.uri), bytes])),
      close() {},
    };
  }
}

export const Paths = { cache: new Directory("file:///cache"), document: new Directory("file:///documents") };
export const FileMode = {};

export async function getDocumentAsync() {
  if (phone.picked === undefined) return { canceled: true, assets: null };
  const bytes = Buffer.from(phone.picked);
  phone.files.set("content://picked", bytes);
  return { canceled: false, assets: [{ uri: "content://picked", size: bytes.length }] };
}

export async function shareAsync(uri) {
  phone.shared.push(String(phone.files.get(uri)));
}
