const ACCEPTED_TYPES_BY_KIND = {
  document: 'application/pdf',
  audio: 'audio/*',
};

function openFileDialog(attributes) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...attributes,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () =>
      resolve(
        [...input.files].map(file =>
          Object.assign(file, { uri: URL.createObjectURL(file) }),
        ),
      ),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const imagePicker = {
  async pickImages({ maxCount }) {
    const files = await openFileDialog({
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    return files.slice(0, maxCount);
  },
  takePhoto: () =>
    openFileDialog({ accept: 'image/*', capture: 'environment' }),
};

export const documentPicker = {
  async pickFile(kind) {
    const [file = null] = await openFileDialog({
      accept: ACCEPTED_TYPES_BY_KIND[kind],
    });
    return file;
  },
};
