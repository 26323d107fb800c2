import { Linking } from 'react-native';

export const links = {
  /** Calls `listener` with the URL that launched the app, if any, and with each URL that it receives later. */
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
