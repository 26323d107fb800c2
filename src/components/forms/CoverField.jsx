import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { RemoteImage } from '../content/RemoteImage';
import { PhotoField } from './PhotoField';

/** A PhotoField for a wide cover picture. */
export function CoverField({ name }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderPreview(url) {
    if (url) {
      return <RemoteImage url={url} variant="feed" style={styles.cover} />;
    }
    return (
      <View
        style={[
          styles.placeholder,
          { backgroundColor: colors.primaryContainer },
        ]}
      >
        <Icon name="image-plus-outline" size={36} color="primary" />
      </View>
    );
  }

  return (
    <PhotoField
      name={name}
      addLabel={t('photo.addCover')}
      changeLabel={t('photo.changeCover')}
      renderPreview={renderPreview}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADIUS.card },
  placeholder: {
    width: '100%',
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
