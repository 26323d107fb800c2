import { Dimensions } from 'react-native';

let currentFontScale = 1;

// react-native-web always reports a fontScale of 1. This listener runs before those of the components.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = currentFontScale;
});

/** Sets the `fontScale` that `useWindowDimensions` returns. It does not resize any text. */
export function setFontScale(fontScale) {
  currentFontScale = fontScale;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
