import { Directory, File, Paths } from "expo-file-system";

// Under jest-expo, expo-file-system runs on the in-memory file system that it ships for tests.

export function createFile(directory: Directory, relativePath: string, content = "content") {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

export function listFileNamesRecursively(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNamesRecursively(entry) : entry.name));
}

export function deleteAllFiles() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}
