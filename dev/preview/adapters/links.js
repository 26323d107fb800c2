/** The preview opens the URL in its fragment, as in app.html#dandali://go/invitation/K7M4QX2. */
export const links = {
  subscribe(listener) {
    function reportFragment() {
      listener(window.location.hash.slice(1));
    }
    reportFragment();
    window.addEventListener('hashchange', reportFragment);
    return () => window.removeEventListener('hashchange', reportFragment);
  },
};
