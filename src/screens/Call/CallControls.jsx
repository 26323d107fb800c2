import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { Icon, Row, Text, Touchable } from '../../components';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';

/** A round control on video. `background` and `foreground` are colour tokens. */
export function CallButton({
  icon,
  label,
  background = 'heroHighlight',
  foreground = 'onHero',
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={24} color={foreground} />
      </View>
      <Text variant="tag" color="onHero" isCentered maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CallSwitch({ value, onChange, ...props }) {
  return (
    <CallButton
      role="switch"
      aria-checked={value}
      background={value ? 'onHero' : 'heroHighlight'}
      foreground={value ? 'brand' : 'onHero'}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

export function SpeakerSwitch() {
  const { t } = useTranslation();
  const { calls } = useDeviceAdapters();
  const [isOn, setIsOn] = useState(true);

  function handleChange(value) {
    calls.setSpeakerOn(value);
    setIsOn(value);
  }

  return (
    <CallSwitch
      icon={isOn ? 'volume-high' : 'volume-low'}
      label={t('call.speaker')}
      value={isOn}
      onChange={handleChange}
    />
  );
}

/** The microphone and camera switches, followed by `children`. */
export function CallControls({ localMedia, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isMuted, isCameraOn } = localMedia;
  return (
    <Row
      gap={0}
      align="flex-start"
      style={[styles.panel, { backgroundColor: colors.mediaOverlay }]}
    >
      <CallSwitch
        icon={isMuted ? 'microphone-off' : 'microphone-outline'}
        label={t('call.mute')}
        value={isMuted}
        onChange={localMedia.setIsMuted}
      />
      <CallSwitch
        icon={isCameraOn ? 'video' : 'video-off-outline'}
        label={t('call.camera')}
        value={isCameraOn}
        isDisabled={!localMedia.hasCamera}
        onChange={localMedia.setIsCameraOn}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingVertical: 12,
    paddingHorizontal: 4,
    borderRadius: RADIUS.sheet,
  },
  button: { flex: 1, alignItems: 'center', gap: 6 },
  circle: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
