const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

// Node's FormData accepts a File where React Native's accepts `{ uri, name, type }`.
export function createPickedFile(name, content) {
  return Object.assign(new File([content], name), {
    uri: `file:///cache/${name}`,
  });
}

export function createPickedImage(name = 'photo.png') {
  return createPickedFile(name, Buffer.from(PNG_BASE64, 'base64'));
}

export function createPickedPdf(name = 'cv.pdf') {
  return createPickedFile(name, '%PDF-1.7\n%%EOF\n');
}
