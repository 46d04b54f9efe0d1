import { Directory, File, Paths } from 'expo-file-system';

const directory = new Directory(Paths.document, 'storage');

/** Synchronous key-value storage, with one file a key. Keys use letters, digits, "." and "-". */
export const storage = {
  getItem(key: string): string | null {
    const file = new File(directory, key);
    return file.exists ? file.textSync() : null;
  },

  setItem(key: string, value: string): void {
    directory.create({ idempotent: true });
    // Writing and then renaming means that a crash cannot leave a truncated value.
    const temporaryFile = new File(directory, 'temporary');
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(value);
    temporaryFile.moveSync(new File(directory, key), { overwrite: true });
  },

  removeItem(key: string): void {
    const file = new File(directory, key);
    if (file.exists) file.delete();
  },

  listKeys(): string[] {
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
