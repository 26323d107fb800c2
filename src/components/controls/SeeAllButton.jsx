import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from './Button';

/** The `action` of a Section that shows the start of a list. Its accessibility label includes `sectionTitle`. */
export function SeeAllButton({ sectionTitle, onPress }) {
  const { t } = useTranslation();
  const label = t('common.seeAll');
  return (
    <Button
      variant="text"
      isCompact
      label={label}
      aria-label={`${label}, ${sectionTitle}`}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -11, marginRight: -12 },
});
