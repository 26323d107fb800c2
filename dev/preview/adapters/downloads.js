const objectUrlsByFileName = new Map();

export const downloads = {
  async downloadFile({ uri, headers }, { fileName, signal, onProgress }) {
    try {
      const response = await fetch(uri, { headers, signal });
      const blob = await response.blob();
      onProgress(blob.size);
      objectUrlsByFileName.set(fileName, URL.createObjectURL(blob));
      return response.status;
    } catch ({ message }) {
      throw Object.assign(new Error(message), { code: 'DOWNLOAD_FAILED' });
    }
  },

  async saveFile({ fileName }) {
    const link = document.createElement('a');
    link.href = objectUrlsByFileName.get(fileName);
    link.download = fileName;
    link.click();
    return true;
  },

  async deleteFile(fileName) {
    URL.revokeObjectURL(objectUrlsByFileName.get(fileName));
    objectUrlsByFileName.delete(fileName);
  },
};
