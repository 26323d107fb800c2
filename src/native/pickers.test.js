import '../test/nativeMocks';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { documentPicker } from './documentPicker';
import { imagePicker } from './imagePicker';

describe('imagePicker', () => {
  test('returns each asset as a form part', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [
        {
          uri: 'file:///a.jpg',
          fileName: 'a.jpg',
          type: 'image/jpg',
          fileSize: 900,
        },
      ],
    });

    expect(await imagePicker.pickImages({ maxCount: 4 })).toEqual([
      { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpg', size: 900 },
    ]);
  });

  test('resizes to 1,600 pixels on the device', async () => {
    launchCamera.mockResolvedValue({ assets: [] });

    await imagePicker.takePhoto();

    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({
        maxWidth: 1600,
        maxHeight: 1600,
        quality: 0.8,
      }),
    );
  });

  test('returns no files after a cancellation', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await imagePicker.pickImages({ maxCount: 1 })).toEqual([]);
  });

  test('reports an unavailable camera', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(imagePicker.takePhoto()).rejects.toMatchObject({
      code: 'CAMERA_UNAVAILABLE',
    });
  });
});

describe('documentPicker', () => {
  test('gives a file without metadata a name and a type', async () => {
    pick.mockResolvedValue([
      { uri: 'content://1', name: null, type: null, size: null },
    ]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/1' },
    ]);

    expect(await documentPicker.pickFile('document')).toEqual({
      uri: 'file:///cache/1',
      name: 'document',
      type: 'application/octet-stream',
      size: null,
    });
  });

  test('returns null after a cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickFile('document')).toBeNull();
  });

  test('does not copy audio that is too large to upload', async () => {
    pick.mockResolvedValue([
      { uri: 'content://1', name: 'long.wav', size: 500_000_000 },
    ]);

    await documentPicker.pickFile('audio');

    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('reports a failed local copy', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: 'cv.pdf' }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space left on device' },
    ]);

    await expect(documentPicker.pickFile('document')).rejects.toMatchObject({
      code: 'FILE_UNREADABLE',
    });
  });
});
