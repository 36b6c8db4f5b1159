import { randomUUID } from "node:crypto";
import { databaseFolder } from "./expo-sqlite";

// A phone's files, picker and share sheet, in memory: the part of them that lib/device calls. Each refuses, or goes
// wrong, where the Android sources of expo-file-system, expo-document-picker and expo-sharing do.

const blankPhone = () => ({
  files: new Map(),
  /** The content of the file that the owner will pick. Its provider streams it, and does not know its size. */
  picked: undefined,
  pickedName: "picked",
  /** The address of the folder that the owner will pick. */
  folder: undefined,
  shared: [],
  /** A picker or share sheet stays up until this settles. */
  lingering: undefined,
  full: false,
});

export const phone = blankPhone();

export function resetPhone() {
  Object.assign(phone, blankPhone());
}

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join("/");
const filesUnder = ({ uri }) => [...phone.files.keys()].filter((file) => file.startsWith(`${uri}/`));

class Path {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
}

export class Directory extends Path {
  static async pickDirectoryAsync() {
    if (!phone.folder) throw new Error("The file picker was cancelled by the user");
    return new Directory(phone.folder);
  }
  get exists() {
    return filesUnder(this).length > 0;
  }
  create() {}
  list() {
    if (this.uri === "file:///documents/SQLite") return databaseFolder();
    const names = new Set(filesUnder(this).map((uri) => uri.slice(this.uri.length + 1).split("/")[0]));
    return [...names].map(
      (name) => new (phone.files.has(`${this.uri}/${name}`) ? File : Directory)(this, name),
    );
  }
  delete() {
    for (const uri of filesUnder(this)) phone.files.delete(uri);
  }
}

export class File extends Path {
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return this.uri.startsWith("file:") ? (phone.files.get(this.uri)?.length ?? 0) : 0;
  }
  create() {
    if (this.exists) throw new Error("Unable to create file or directory: it already exists");
    this.write("");
  }
  write(content) {
    if (phone.full && content.length > 0) throw new Error("No space left on device");
    phone.files.set(this.uri, Buffer.from(content));
  }
  async bytes() {
    return new Uint8Array(phone.files.get(this.uri));
  }
  delete() {
    if (!phone.files.delete(this.uri))
      throw new Error("Unable to delete file or directory: it does not exist");
  }
  /** It copies as many bytes as the source's size, which for a stream is none. */
  async copy(target) {
    const file = target instanceof Directory ? new File(target, this.name) : target;
    if (file.exists) throw new Error("Destination already exists");
    file.write(phone.files.get(this.uri).subarray(0, this.size));
  }
  async move(target) {
    await this.copy(target);
    this.delete();
  }
  open() {
    let offset = 0;
    return {
      readBytes: (length) => phone.files.get(this.uri).subarray(offset, (offset += length)),
      writeBytes: (bytes) => this.write(Buffer.concat([phone.files.get(this.uri), bytes])),
      close() {},
    };
  }
}

export const Paths = { cache: new Directory("file:///cache"), document: new Directory("file:///documents") };
export const FileMode = {};

/** A system screen that refuses to be opened while it is up. */
function oneAtATime(refusal, answer) {
  let up = false;
  return async (...values) => {
    if (up) throw new Error(refusal);
    up = true;
    await phone.lingering;
    up = false;
    return answer(...values);
  };
}

export const getDocumentAsync = oneAtATime(
  "Different document picking in progress. Await other document picking first.",
  ({ copyToCacheDirectory = true } = {}) => {
    if (phone.picked === undefined) return { canceled: true, assets: null };
    const uri = copyToCacheDirectory
      ? uriOf([Paths.cache, "DocumentPicker", randomUUID()])
      : "content://picked";
    new File(uri).write(phone.picked);
    return { canceled: false, assets: [{ uri, name: phone.pickedName, size: null }] };
  },
);

export const shareAsync = oneAtATime("Another share request is being processed now.", (uri) => {
  if (!uri.startsWith("file:")) throw new Error("Only local file URLs are supported");
  phone.shared.push(String(phone.files.get(uri)));
});

/** Keeps the next picker or share sheet up, until the returned function is called. */
export function linger() {
  let close;
  phone.lingering = new Promise((resolve) => (close = resolve));
  return close;
}
