export function getMediaUrl(kind, mediaId) {
  return mediaId ? `/media/${kind}/${mediaId}` : null;
}

export function getImageUrl(mediaId) {
  return getMediaUrl('image', mediaId);
}

export function parseMediaId(mediaUrl) {
  return mediaUrl.split('/').at(-1);
}
