import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

/** What SQLite keeps beside a database. Left beside another of that name, they would corrupt it. */
export const removeSideFiles = async (file) => {
  for (const ending of ['-wal', '-shm', '-journal']) await rm(`${file}${ending}`, { force: true });
};

const sync = async (path, flags) => {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
};

/** Makes the names in a folder survive a power cut. Windows has no call for that. */
export const syncFolder = async (folder) => {
  if (process.platform !== 'win32') await sync(folder, 'r');
};

/** `write(unfinished)` makes the file, which gets the name `path` once it is whole and on disk. */
export const writeWhole = async (path, write) => {
  const unfinished = `${path}.unfinished`;
  const discard = async () => {
    await rm(unfinished, { force: true });
    await removeSideFiles(unfinished);
  };
  // SQLite will not write over what an interrupted run left.
  await discard();
  try {
    const result = await write(unfinished);
    await sync(unfinished, 'r+');
    await rename(unfinished, path);
    await syncFolder(dirname(path));
    return result;
  } catch (error) {
    await discard();
    throw error;
  }
};
