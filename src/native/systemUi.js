import { Appearance } from 'react-native';

export const systemUi = {
  /** Applies `appearance` ("system", "light" or "dark") to the views that the platform draws, such as date dialogs. */
  setAppearance(appearance) {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  },
};
