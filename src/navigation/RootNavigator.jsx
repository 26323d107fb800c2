import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useSession } from '../api/context';
import { useTheme } from '../providers/ThemeProvider';
import { PROFILE_SETUP_SCREENS, SIGN_IN_SCREENS } from '../screens/Auth';
import { ReminderScheduler } from '../screens/Reminders/ReminderScheduler';
import { navigationRef } from '../utils/navigation';
import { LinkOpener } from './LinkOpener';
import { MemberNavigator } from './MemberNavigator';
import { ScreenStack } from './ScreenStack';

function createNavigationTheme({ dark, colors }) {
  const { primary, background, text, border } = colors;
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary,
      background,
      text,
      border,
      card: colors.surface,
      notification: colors.badge,
    },
  };
}

function SessionNavigator() {
  const session = useSession();
  if (session?.isProfileComplete) {
    return (
      <>
        <MemberNavigator />
        <LinkOpener />
        <ReminderScheduler />
      </>
    );
  }
  return (
    <ScreenStack screens={session ? PROFILE_SETUP_SCREENS : SIGN_IN_SCREENS} />
  );
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <SessionNavigator />
    </NavigationContainer>
  );
}
