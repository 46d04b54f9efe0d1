import { readdir } from 'node:fs/promises';

/** Imports each module in `directory`, in name order, and returns the default exports by file name. */
export async function importDirectory<Export>(directory: URL): Promise<Map<string, Export>> {
  const exportsByName = new Map<string, Export>();
  const fileNames = await readdir(directory);
  for (const fileName of fileNames.filter((name) => name.endsWith('.ts')).sort()) {
    const module = (await import(new URL(fileName, directory).href)) as { default: Export };
    exportsByName.set(fileName, module.default);
  }
  return exportsByName;
}
