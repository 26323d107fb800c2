/** Downloads from the test server into `cachedFiles`. Saving copies a file to `savedFiles`. */
export function createFakeDownloads() {
  const cachedFiles = new Map();
  const savedFiles = new Map();
  return {
    cachedFiles,
    savedFiles,
    downloadFile: jest.fn(async ({ uri, headers }, { fileName, signal }) => {
      const response = await fetch(uri, { headers, signal });
      cachedFiles.set(fileName, Buffer.from(await response.arrayBuffer()));
      return response.status;
    }),
    saveFile: jest.fn(async ({ fileName }) => {
      savedFiles.set(fileName, cachedFiles.get(fileName));
      return true;
    }),
    deleteFile: async fileName => cachedFiles.delete(fileName),
  };
}
