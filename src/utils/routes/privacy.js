export const PRIVACY_ROUTES = {
  dataExport: 'DataExport',
  deleteAccount: 'DeleteAccount',
};
