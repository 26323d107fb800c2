import BlobUtil from 'react-native-blob-util';
import { fileStorage } from './fileStorage';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    cp: jest.fn(),
  },
}));

const PICKED_FILE = { uri: 'file:///tmp/my%20photo.jpg' };

test('saveFile creates a missing directory and copies from a decoded path', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);

  await fileStorage.saveFile('photos', 'a.jpg', PICKED_FILE);

  expect(BlobUtil.fs.mkdir).toHaveBeenCalledWith('/documents/photos');
  expect(BlobUtil.fs.cp).toHaveBeenCalledWith(
    '/tmp/my photo.jpg',
    '/documents/photos/a.jpg',
  );
});

test('saveFile does not create an existing directory', async () => {
  BlobUtil.fs.exists.mockResolvedValue(true);

  await fileStorage.saveFile('photos', 'a.jpg', PICKED_FILE);

  expect(BlobUtil.fs.mkdir).not.toHaveBeenCalled();
});

test('getFile returns a form part with a file URI and a type', async () => {
  BlobUtil.fs.exists.mockResolvedValue(true);

  expect(await fileStorage.getFile('photos', 'a.jpg')).toEqual({
    uri: 'file:///documents/photos/a.jpg',
    name: 'a.jpg',
    type: 'application/octet-stream',
  });
});

test('getFile returns null for a missing file', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);

  expect(await fileStorage.getFile('photos', 'a.jpg')).toBeNull();
});

test('listFileNames returns no names for a missing directory', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);

  expect(await fileStorage.listFileNames('photos')).toEqual([]);
});
