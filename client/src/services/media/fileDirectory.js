import { Directory, File, Paths } from 'expo-file-system';

/**
 * JPEG files by relative name, because iOS changes absolute paths on upgrade. The system may purge
 * a directory unless it `isDurable`.
 */
export function openFileDirectory(directoryName, { isDurable }) {
  const directory = new Directory(isDurable ? Paths.document : Paths.cache, directoryName);
  const getFile = (name) => new File(directory, name);
  const deleteEntry = async (entry) => entry.exists && entry.delete();

  return {
    async writeFile(name, base64) {
      directory.create({ idempotent: true, intermediates: true });
      getFile(name).write(base64, { encoding: 'base64' });
    },
    /** Resolves to null for a missing file, as does `getUri`. */
    readBase64: async (name) => (getFile(name).exists ? getFile(name).base64() : null),
    getUri: async (name) => (getFile(name).exists ? getFile(name).uri : null),
    listFiles: async () =>
      (directory.exists ? directory.list() : []).map((file) => ({
        name: file.name,
        byteCount: file.size,
        savedAt: file.lastModified,
      })),
    removeFile: (name) => deleteEntry(getFile(name)),
    removeAll: () => deleteEntry(directory),
  };
}
