import { Appearance } from 'react-native';
import { systemUi } from './systemUi';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])(
  'passes the appearance %s as the color scheme %s',
  (appearance, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemUi.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  },
);
