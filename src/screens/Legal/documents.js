export const LEGAL_DOCUMENT_ICONS = {
  guidelines: 'account-heart-outline',
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
};
