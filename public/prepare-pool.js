// expo-sqlite keeps its files in a pool that it opens once: if a closing page still holds one, it never recovers.
// So this waits until each can be opened, which only a worker can try. The pool never grows by itself,
// and replacing a ledger needs more than the six files that it starts with.

const POOL_FILES = 8;
const SPARE_FILES = 5;
/** An unused file holds only the pool's header. */
const EMPTY_SIZE = 4096;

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

/** On a full disk it leaves no file behind, since the pool would fail to set that up. */
async function addSpare(pool) {
  const name = crypto.randomUUID();
  const access = await (await pool.getFileHandle(name, { create: true })).createSyncAccessHandle();
  let written = 0;
  try {
    written = access.write(new Uint8Array(EMPTY_SIZE));
  } finally {
    access.close();
    if (written !== EMPTY_SIZE) await pool.removeEntry(name);
  }
}

async function prepare() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
  const sizes = [];
  for await (const file of pool.values()) sizes.push(sizeWhenFree(file));
  const used = (await Promise.all(sizes)).filter((size) => size > EMPTY_SIZE).length;
  for (let count = sizes.length; count < Math.max(POOL_FILES, used + SPARE_FILES); count += 1) {
    await addSpare(pool);
  }
}

// A full disk must not keep the ledger shut. If storage cannot be used at all, opening it will say why.
const done = () => postMessage("done");
onmessage = () => prepare().then(done, done);
