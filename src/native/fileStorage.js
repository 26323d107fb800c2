import BlobUtil from 'react-native-blob-util';

// Callers store relative paths, because iOS moves the container of an app when it is updated.
function resolvePath(path) {
  return `${BlobUtil.fs.dirs.DocumentDir}/${path}`;
}

/** Private files that survive a restart. The system may delete a picker's own copy at any time. */
export const fileStorage = {
  /** Copies `file`, a result of a picker adapter. */
  async saveFile(directory, name, file) {
    const directoryPath = resolvePath(directory);
    // mkdir rejects if the directory exists, and cp on iOS takes a path but no file:// URI.
    if (!(await BlobUtil.fs.exists(directoryPath))) {
      await BlobUtil.fs.mkdir(directoryPath);
    }
    const sourcePath = decodeURIComponent(file.uri.replace(/^file:\/\//, ''));
    await BlobUtil.fs.cp(sourcePath, `${directoryPath}/${name}`);
  },

  /** Resolves with a file that can be shown by its `uri` and uploaded, or with null if it does not exist. */
  async getFile(directory, name) {
    const path = resolvePath(`${directory}/${name}`);
    if (!(await BlobUtil.fs.exists(path))) {
      return null;
    }
    // Android rejects a form part without a type. The server detects the type from the file signature.
    return {
      uri: encodeURI(`file://${path}`),
      name,
      type: 'application/octet-stream',
    };
  },

  async listFileNames(directory) {
    const path = resolvePath(directory);
    return (await BlobUtil.fs.exists(path)) ? BlobUtil.fs.ls(path) : [];
  },

  deleteFile: (directory, name) =>
    BlobUtil.fs.unlink(resolvePath(`${directory}/${name}`)),
};
