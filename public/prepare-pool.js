// expo-sqlite keeps its files in a pool that it opens once: if a closing page still holds one, it never recovers.
// So this waits until each can be opened, which only a worker can try.

/** The pool's own header, which comes before a file's first byte. */
const HEADER_SIZE = 4096;

async function sizeWhenFree(file) {
  for (;;) {
    try {
      const access = await file.createSyncAccessHandle();
      const size = access.getSize();
      access.close();
      return size;
    } catch (failure) {
      if (failure.name !== "NoModificationAllowedError") throw failure;
      await new Promise((resolve) => setTimeout(resolve, 25));
    }
  }
}

/** A spare that a full disk left unfinished holds nothing, and the pool would fail to set it up. */
async function prepareFile(pool, file) {
  if ((await sizeWhenFree(file)) < HEADER_SIZE) await pool.removeEntry(file.name);
}

async function prepare() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
  const files = [];
  for await (const file of pool.values()) files.push(file);
  await Promise.all(files.map((file) => prepareFile(pool, file)));
}

// If storage cannot be used at all, opening the ledger will say why.
const done = () => postMessage("done");
onmessage = () => prepare().then(done, done);
