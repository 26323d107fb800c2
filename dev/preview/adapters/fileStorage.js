// Each directory is a cache of the Cache Storage API, which survives a reload.
export const fileStorage = {
  async saveFile(directory, name, file) {
    const cache = await caches.open(directory);
    await cache.put(`/${name}`, new Response(file));
  },

  async getFile(directory, name) {
    const response = await caches.match(`/${name}`, { cacheName: directory });
    if (!response) {
      return null;
    }
    const file = new File([await response.blob()], name);
    return Object.assign(file, { uri: URL.createObjectURL(file) });
  },

  async listFileNames(directory) {
    const cache = await caches.open(directory);
    return (await cache.keys()).map(request => request.url.split('/').at(-1));
  },

  async deleteFile(directory, name) {
    const cache = await caches.open(directory);
    await cache.delete(`/${name}`);
  },
};
