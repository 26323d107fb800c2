import i18next from 'i18next';

export function formatNumber(value) {
  return i18next.t('format.number', { value });
}

export function formatFileSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / 1024);
  if (kilobytes < 1024) {
    return i18next.t('format.kilobytes', { value: kilobytes });
  }
  return i18next.t('format.megabytes', { value: kilobytes / 1024 });
}

/** Joins the non-empty parts of a metadata line: "Kijani Labs · Kenya". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
