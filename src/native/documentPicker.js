import { MAX_UPLOAD_BYTES } from '@dandali/common/media.js';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { AppError } from '../api/errors';

const PICKER_TYPES_BY_KIND = { document: types.pdf, audio: types.audio };

async function pickLocalCopy(kind) {
  const [file] = await pick({ type: [PICKER_TYPES_BY_KIND[kind]] });
  const name = file.name ?? kind;
  // The app rejects an oversized file without reading it, so a copy would only fill the phone's storage.
  if (file.size > MAX_UPLOAD_BYTES[kind]) {
    return { ...file, name };
  }
  // Access to a content:// URI can end before a retry of the upload.
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  // Android rejects a form part without a type. The server detects the type from the file signature.
  return {
    uri: copy.localUri,
    name,
    type: file.type ?? 'application/octet-stream',
    size: file.size,
  };
}

export const documentPicker = {
  /** Resolves with `{ uri, name, type, size }` for a file of the media `kind`, or null after a cancellation. */
  async pickFile(kind) {
    try {
      return await pickLocalCopy(kind);
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw new AppError({
        code: 'FILE_UNREADABLE',
        message: `Document picker failed: ${error.message}`,
      });
    }
  },
};
