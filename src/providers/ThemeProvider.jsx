import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, useTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from '../assets/theme';
import { useDeviceAdapters } from './DeviceProvider';
import { usePreferences } from './PreferencesProvider';

// Paper's Babel plugin does not rewrite `export ... from`, which would bundle the library a second time.
export { useTheme };

/** Assigns every Material colour role, so that none of Paper's default palette shows. */
function createTheme({ isDark, colors }) {
  const { primary, onPrimary, primaryContainer, surface, text } = colors;
  return {
    dark: isDark,
    colors: {
      ...colors,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: colors.warning,
      onTertiary: surface,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.warning,
      onError: surface,
      onErrorContainer: colors.error,
      onBackground: text,
      onSurface: text,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      outlineVariant: colors.border,
      inverseSurface: text,
      inverseOnSurface: surface,
      inversePrimary: primaryContainer,
      scrim: colors.backdrop,
      elevation: {
        level0: colors.transparent,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

const LIGHT_THEME = createTheme({ isDark: false, colors: LIGHT_COLORS });
const DARK_THEME = createTheme({ isDark: true, colors: DARK_COLORS });

export function ThemeProvider({ children }) {
  const { systemUi } = useDeviceAdapters();
  const { appearance } = usePreferences();
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [appearance, systemUi]);

  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
