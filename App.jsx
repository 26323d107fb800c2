import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from './src/components/overlays/OverlayHost';
import { ToastHost } from './src/components/overlays/ToastHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import { DeviceProvider } from './src/providers/DeviceProvider';
import { LanguageProvider } from './src/providers/LanguageProvider';
import { LinkProvider } from './src/providers/LinkProvider';
import { PlayerProvider } from './src/providers/PlayerProvider';
import { PreferencesProvider } from './src/providers/PreferencesProvider';
import { SessionProvider } from './src/providers/SessionProvider';
import { ThemeProvider } from './src/providers/ThemeProvider';

/** `deviceAdapters` supplies everything that needs native code; `src/native/index.js` lists its members. */
export function App({ deviceAdapters, apiUrl }) {
  return (
    <SafeAreaProvider>
      <DeviceProvider deviceAdapters={deviceAdapters}>
        <PreferencesProvider>
          <LanguageProvider>
            <LinkProvider apiUrl={apiUrl}>
              <GestureHandlerRootView style={styles.root}>
                <KeyboardProvider>
                  <ThemeProvider>
                    <SessionProvider apiUrl={apiUrl}>
                      <OverlayHost>
                        <PlayerProvider>
                          <RootNavigator />
                        </PlayerProvider>
                      </OverlayHost>
                    </SessionProvider>
                    {/* SessionProvider remounts its children when the account changes, which would drop a toast. */}
                    <ToastHost />
                  </ThemeProvider>
                </KeyboardProvider>
              </GestureHandlerRootView>
            </LinkProvider>
          </LanguageProvider>
        </PreferencesProvider>
      </DeviceProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
