import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../assets/theme';
import {
  ActionBar,
  Button,
  Column,
  EmptyState,
  Header,
  Hero,
  Icon,
  ListGroup,
  Notice,
  Row,
  Screen,
  ScrollContent,
  Spinner,
  SwitchRow,
  Text,
} from '../../components';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { joinDetails } from '../../utils/format';
import { formatSessionPeriod } from '../../utils/sessionTimes';
import { CallButton, CallControls } from './CallControls';

function CameraPreview({ localMedia }) {
  const { t } = useTranslation();
  const { VideoView } = useDeviceAdapters().calls;
  const { stream, isCameraOn } = localMedia;
  return (
    <Hero style={styles.preview}>
      {isCameraOn ? (
        <VideoView
          stream={stream}
          isLocal
          isMirrored={localMedia.isFrontCamera}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Column flex={1} gap={8} align="center" justify="center">
          {stream ? (
            <Icon name="video-off-outline" size={44} color="onHero" />
          ) : (
            <Spinner color="onHero" size="large" />
          )}
          <Text variant="label" color="onHero" isCentered>
            {stream ? t('call.lobby.cameraOff') : t('call.lobby.starting')}
          </Text>
        </Column>
      )}
      <CallControls localMedia={localMedia}>
        <CallButton
          icon="camera-flip-outline"
          label={t('call.switchCamera')}
          isDisabled={!isCameraOn}
          onPress={localMedia.switchCamera}
        />
      </CallControls>
    </Hero>
  );
}

function DeviceActions({ localMedia, ...buttonProps }) {
  const { t } = useTranslation();
  const { permissions } = useDeviceAdapters();
  return (
    <>
      <Button
        label={t('permissions.openSettings')}
        onPress={() => permissions.openSettings()}
        {...buttonProps}
      />
      <Button
        variant="text"
        label={t('call.lobby.checkAgain')}
        onPress={localMedia.retryCapture}
        {...buttonProps}
      />
    </>
  );
}

export function CallLobby({ booking, localMedia, onJoin }) {
  const { t } = useTranslation();
  const { status, stream } = localMedia;
  const header = (
    <Header
      title={t('call.lobby.title')}
      subtitle={joinDetails(
        formatSessionPeriod(booking),
        booking.otherMember.name,
      )}
    />
  );
  if (status !== 'pending' && !stream) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon="microphone-off"
            tone="warning"
            title={t('call.lobby.microphoneNeeded')}
            message={t(`call.deviceProblems.${status}`)}
            action={<DeviceActions localMedia={localMedia} />}
          />
        </ScrollContent>
      </Screen>
    );
  }
  const footer = (
    <ActionBar>
      <Button
        label={t('call.lobby.join')}
        requiresNetwork
        isDisabled={!stream}
        onPress={onJoin}
      />
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        {stream && !localMedia.hasCamera ? (
          <>
            <Notice
              tone="warning"
              icon="video-off-outline"
              message={t(`call.deviceProblems.${status}`)}
            />
            <Row>
              <DeviceActions
                localMedia={localMedia}
                variant="tonal"
                isCompact
                flex={1}
              />
            </Row>
          </>
        ) : null}
        <CameraPreview localMedia={localMedia} />
        <ListGroup>
          <SwitchRow
            icon="signal-cellular-1"
            title={t('call.audioOnly')}
            subtitle={t('call.lobby.audioOnlyHint')}
            value={localMedia.isAudioOnly}
            onChange={localMedia.setIsAudioOnly}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 260,
    justifyContent: 'flex-end',
    padding: 12,
    borderRadius: RADIUS.sheet,
  },
});
