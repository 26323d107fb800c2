import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RADIUS } from '../../assets/theme';
import {
  Column,
  Hero,
  Icon,
  OfflineBanner,
  Touchable,
  useConfirm,
} from '../../components';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';
import {
  CallButton,
  CallControls,
  CallSwitch,
  SpeakerSwitch,
} from './CallControls';
import { CallStatus } from './CallStatus';
import { CallTitleBar } from './CallTitleBar';
import { useCallSession } from './useCallSession';

function SelfView({ localMedia }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { VideoView } = useDeviceAdapters().calls;
  return (
    <Touchable
      aria-label={t('call.switchCamera')}
      onPress={localMedia.switchCamera}
      style={[styles.selfView, { borderColor: colors.onHero }]}
    >
      <VideoView
        stream={localMedia.stream}
        isLocal
        isMirrored={localMedia.isFrontCamera}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[styles.switchBadge, { backgroundColor: colors.mediaOverlay }]}
      >
        <Icon name="camera-flip-outline" size={18} color="onHero" />
      </View>
    </Touchable>
  );
}

/** Calls `onEnd` with "left" or "replaced". */
export function ActiveCall({ booking, localMedia, onEnd }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { VideoView } = useDeviceAdapters().calls;
  const requestConfirmation = useConfirm();
  const isFocused = useIsFocused();
  const call = useCallSession(booking.id, localMedia);
  const { isAudioOnly } = localMedia;
  const isConnected = call.status === 'connected';
  const hasRemoteVideo =
    isConnected && call.peerMedia.isCameraOn && !isAudioOnly;

  useEffect(() => {
    if (call.status === 'replaced') {
      onEnd('replaced');
    }
  }, [call.status, onEnd]);

  usePreventRemove(true, async () => {
    const isConfirmed = await requestConfirmation({
      title: t('call.leaveDialog.title'),
      message: t('call.leaveDialog.message'),
      confirmLabel: t('call.leaveDialog.confirm'),
      cancelLabel: t('call.leaveDialog.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onEnd('left');
    }
  });

  return (
    <Column flex={1} style={{ backgroundColor: colors.mediaBackground }}>
      {isFocused ? <StatusBar barStyle="light-content" /> : null}
      {call.remoteStream ? (
        <VideoView stream={call.remoteStream} style={StyleSheet.absoluteFill} />
      ) : null}
      {hasRemoteVideo ? null : (
        <Hero style={[StyleSheet.absoluteFill, styles.cover]} />
      )}
      <SafeAreaView style={styles.overlay}>
        <CallTitleBar
          booking={booking}
          isPeerMuted={isConnected ? call.peerMedia.isMuted : false}
        />
        <OfflineBanner isInline />
        <Column flex={1}>
          {hasRemoteVideo ? null : (
            <CallStatus
              call={call}
              peer={booking.otherMember}
              isAudioOnly={isAudioOnly}
            />
          )}
          {localMedia.isCameraOn ? <SelfView localMedia={localMedia} /> : null}
        </Column>
        <CallControls localMedia={localMedia}>
          <SpeakerSwitch />
          <CallSwitch
            icon="signal-cellular-1"
            label={t('call.audioOnly')}
            value={isAudioOnly}
            onChange={localMedia.setIsAudioOnly}
          />
          <CallButton
            icon="phone-hangup"
            label={t('call.leave')}
            background="badge"
            onPress={() => onEnd('left')}
          />
        </CallControls>
      </SafeAreaView>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: 0 },
  overlay: { flex: 1, gap: 10, padding: 12 },
  selfView: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: '28%',
    maxWidth: 140,
    aspectRatio: 3 / 4,
    borderWidth: 1,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
  },
  switchBadge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 6,
    borderRadius: RADIUS.pill,
  },
});
