// Shared by the fake devices of one test, so that files survive a simulated restart.
const filesByDirectory = new Map();

beforeEach(() => filesByDirectory.clear());

function getFilesByName(directory) {
  if (!filesByDirectory.has(directory)) {
    filesByDirectory.set(directory, new Map());
  }
  return filesByDirectory.get(directory);
}

export function countStoredFiles() {
  return [...filesByDirectory.values()].reduce(
    (count, files) => count + files.size,
    0,
  );
}

export function createFakeFileStorage() {
  return {
    saveFile: async (directory, name, file) =>
      getFilesByName(directory).set(name, file),
    getFile: async (directory, name) =>
      getFilesByName(directory).get(name) ?? null,
    listFileNames: async directory => [...getFilesByName(directory).keys()],
    deleteFile: async (directory, name) =>
      getFilesByName(directory).delete(name),
  };
}
