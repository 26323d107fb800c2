import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { RemoteImage } from '../content/RemoteImage';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Flex';
import { PhotoPicker } from './PhotoPicker';

function Placeholder({ label }) {
  const { colors } = useTheme();
  return (
    <Column
      gap={6}
      align="center"
      style={[
        styles.placeholder,
        {
          backgroundColor: colors.primaryContainer,
          borderColor: colors.primary,
        },
      ]}
    >
      <Icon name="image-plus-outline" size={32} color="primary" />
      <Text variant="bodyStrong" color="primary" isCentered>
        {label}
      </Text>
    </Column>
  );
}

function Cover({ url, label }) {
  const { colors } = useTheme();
  return (
    <>
      <RemoteImage url={url} variant="feed" style={styles.cover} />
      <Row
        gap={6}
        style={[styles.label, { backgroundColor: colors.mediaOverlay }]}
      >
        <Icon name="camera" size={16} color="onHero" />
        <Text variant="secondaryStrong" color="onHero">
          {label}
        </Text>
      </Row>
    </>
  );
}

/** A PhotoPicker for a wide cover picture. */
export function CoverField({ name }) {
  const { t } = useTranslation();
  return (
    <PhotoPicker
      name={name}
      addLabel={t('photo.addCover')}
      changeLabel={t('photo.changeCover')}
      renderButton={(url, label) =>
        url ? <Cover url={url} label={label} /> : <Placeholder label={label} />
      }
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    padding: 22,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
  cover: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADIUS.card },
  label: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    maxWidth: '90%',
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.hero,
  },
});
