import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState, Header, Screen, Spinner } from '../../components';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';

const HOST_PATTERN = /^https?:\/\/(?:[^/?#]*@)?([^/?#]+)/;

function LoadingOverlay() {
  const { colors } = useTheme();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { backgroundColor: colors.background },
      ]}
    >
      <Spinner size="large" />
    </View>
  );
}

/** The provider's page for `payment`. It calls `onClose` at the return URL, or when the member goes back. */
export function HostedCheckout({ payment, onClose }) {
  const { t } = useTranslation();
  const { CheckoutView } = useDeviceAdapters();
  const insets = useSafeAreaInsets();
  const [currentUrl, setCurrentUrl] = useState(payment.checkoutUrl);
  const [hasFailed, setHasFailed] = useState(false);
  usePreventRemove(true, onClose);

  function handleUrlChange(url) {
    if (url.startsWith(payment.returnUrl)) {
      onClose();
    } else {
      setCurrentUrl(url);
    }
  }

  const header = (
    <Header
      title={t('payment.checkout.title')}
      subtitle={HOST_PATTERN.exec(currentUrl)?.[1]}
      onBack={onClose}
    />
  );
  return (
    <Screen header={header} footer={<View style={{ height: insets.bottom }} />}>
      {hasFailed ? (
        <ErrorState
          message={t('payment.checkout.loadFailed')}
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        <CheckoutView
          url={payment.checkoutUrl}
          renderLoading={() => <LoadingOverlay />}
          onUrlChange={handleUrlChange}
          onError={() => setHasFailed(true)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ overlay: { justifyContent: 'center' } });
