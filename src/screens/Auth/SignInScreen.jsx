import { useIsFocused } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../assets/Logo';
import { RADIUS } from '../../assets/theme';
import { Column, Hero, Text } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { AUTH_ROUTES } from '../../utils/routes/auth';
import { SignInForm } from './SignInForm';

// Keeps the submit button, which is below the focused input, above the keyboard.
const KEYBOARD_OFFSET = 110;
const COMPACT_WINDOW_HEIGHT = 700;

function BrandHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const logoSize = height < COMPACT_WINDOW_HEIGHT ? 56 : 84;
  const paddingTop = useSafeAreaInsets().top + 16;
  return (
    <Hero
      style={[
        styles.hero,
        { paddingTop },
        height >= COMPACT_WINDOW_HEIGHT && { minHeight: height * 0.46 },
      ]}
    >
      <View style={[styles.logo, { backgroundColor: colors.onHero }]}>
        <Logo size={logoSize} />
      </View>
      <Column gap={4} align="center">
        <Text variant="display" color="onHero">
          {t('auth.appName')}
        </Text>
        <Text color="onHero" isCentered>
          {t('auth.tagline')}
        </Text>
      </Column>
    </Hero>
  );
}

export function SignInScreen({ navigation }) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  const isFocused = useIsFocused();

  function renderLegalLink(documentName) {
    return (
      <Text
        role="link"
        variant="secondaryStrong"
        color="primary"
        onPress={() => navigation.navigate(AUTH_ROUTES.legal, { documentName })}
      />
    );
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.surface }}
      contentContainerStyle={styles.content}
    >
      {isFocused ? <StatusBar barStyle="light-content" /> : null}
      <BrandHeader />
      <Column
        gap={16}
        justify="space-between"
        style={[
          styles.panel,
          { paddingBottom, backgroundColor: colors.surface },
        ]}
      >
        <SignInForm />
        <Text variant="secondary" isCentered>
          <Trans
            i18nKey="auth.legalNotice"
            components={{
              terms: renderLegalLink('terms'),
              privacy: renderLegalLink('privacy'),
            }}
          />
        </Text>
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingBottom: RADIUS.sheet + 20,
    borderRadius: 0,
  },
  logo: { padding: 10, borderRadius: RADIUS.pill },
  panel: {
    flexGrow: 1,
    marginTop: -RADIUS.sheet,
    padding: 24,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
