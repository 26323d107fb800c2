export const ACCOUNT_ROUTES = {
  profile: 'Profile', // { userId }
  profileEditor: 'ProfileEditor',
  notifications: 'Notifications',
  document: 'Document', // { url, fileName }
};
