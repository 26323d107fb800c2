import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { translateError } from '../../api/errors';
import { Avatar, Button, Spinner, Text } from '../../components';

function describeCall(t, { status, error, peerMedia }, { name, isAudioOnly }) {
  if (status === 'connected') {
    const hasAudioOnlyMode = isAudioOnly || peerMedia.isAudioOnly;
    return {
      title: name,
      message: hasAudioOnlyMode
        ? t('call.audioOnlyActive')
        : t('call.peerCameraOff'),
    };
  }
  return {
    title: t(`call.statuses.${status}.title`, { name }),
    message:
      error?.name === 'AppError'
        ? translateError(error)
        : t(`call.statuses.${status}.message`),
  };
}

/** What the middle of the screen shows while there is no remote video. */
export function CallStatus({ call, peer, isAudioOnly }) {
  const { t } = useTranslation();
  const { title, message } = describeCall(t, call, {
    name: peer.name,
    isAudioOnly,
  });
  const isConnecting =
    call.status === 'connecting' || call.status === 'reconnecting';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Avatar name={peer.name} url={peer.avatarUrl} size={96} />
      <Text variant="title" color="onHero" isCentered aria-live="polite">
        {title}
      </Text>
      <Text color="onHero" isCentered>
        {message}
      </Text>
      {isConnecting ? (
        <View aria-hidden>
          <Spinner color="onHero" />
        </View>
      ) : null}
      {call.status === 'failed' ? (
        <Button
          variant="hero"
          icon="refresh"
          label={t('common.retry')}
          requiresNetwork
          onPress={call.retryCall}
          style={styles.retryButton}
        />
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 16,
  },
  retryButton: { marginTop: 10 },
});
