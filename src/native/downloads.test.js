import { saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { downloads } from './downloads';

jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: { CacheDir: '/app cache' },
    stat: jest.fn(),
    exists: jest.fn(),
    unlink: jest.fn(),
  },
}));

const SOURCE = {
  uri: 'https://example.com/me/export',
  headers: { Authorization: 'Bearer token' },
};
const FILE = { fileName: 'data.zip', mimeType: 'application/zip' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a download whose task, like the library's, is a promise that `cancel` rejects. */
function startDownload() {
  const controls = {
    abortController: new AbortController(),
    onProgress: jest.fn(),
  };
  const task = new Promise((resolve, reject) => {
    controls.respond = status => resolve({ info: () => ({ status }) });
    controls.fail = message => reject(new Error(message));
  });
  task.cancel = () => controls.fail('canceled');
  task.progress = (options, listener) => {
    controls.emitProgress = listener;
  };
  controls.fetch = jest.fn(() => task);
  BlobUtil.config.mockReturnValue({ fetch: controls.fetch });
  controls.result = downloads.downloadFile(SOURCE, {
    fileName: FILE.fileName,
    signal: controls.abortController.signal,
    onProgress: controls.onProgress,
  });
  return controls;
}

test('downloadFile writes to the cache and resolves with the status code', async () => {
  const download = startDownload();

  download.respond(200);

  expect(await download.result).toBe(200);
  expect(BlobUtil.config).toHaveBeenCalledWith({ path: '/app cache/data.zip' });
  expect(download.fetch).toHaveBeenCalledWith(
    'GET',
    SOURCE.uri,
    SOURCE.headers,
  );
});

test('downloadFile reports the file size when a chunked response reports 0 bytes', async () => {
  BlobUtil.fs.stat.mockResolvedValue({ size: 4096 });
  const download = startDownload();

  download.emitProgress(0, -1);
  await jest.advanceTimersByTimeAsync(0);

  expect(download.onProgress).toHaveBeenCalledWith(4096);
});

test.each([
  ['an interruption', download => download.fail('Download interrupted.')],
  ['an abort', download => download.abortController.abort()],
  ['a minute without progress', () => jest.advanceTimersByTime(60000)],
])('downloadFile rejects after %s', async (title, stopDownload) => {
  const download = startDownload();

  stopDownload(download);

  await expect(download.result).rejects.toMatchObject({
    code: 'DOWNLOAD_FAILED',
  });
});

test('saveFile passes a percent-encoded file URI', async () => {
  saveDocuments.mockResolvedValue([
    { uri: 'content://1', name: 'data.zip', error: null },
  ]);

  expect(await downloads.saveFile(FILE)).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith({
    ...FILE,
    sourceUris: ['file:///app%20cache/data.zip'],
    copy: true,
  });
});

test('saveFile resolves with false after a cancellation', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await downloads.saveFile(FILE)).toBe(false);
});

test('saveFile rejects when the library resolves with a write error', async () => {
  saveDocuments.mockResolvedValue([
    { error: 'No data was copied to the destination file' },
  ]);

  await expect(downloads.saveFile(FILE)).rejects.toMatchObject({
    code: 'FILE_SAVE_FAILED',
  });
});

test('deleteFile ignores a missing file', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);

  await downloads.deleteFile('data.zip');

  expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
});
