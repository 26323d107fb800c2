export const AUTH_ROUTES = {
  signIn: 'SignIn',
  codeEntry: 'CodeEntry',
  profileSetup: 'ProfileSetup',
  legal: 'Legal',
};
