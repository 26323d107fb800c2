import { STAR_VALUES } from '@dandali/common/reviews.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Touchable } from '../../components';

/** `value` is 0 until the member chooses. Other props go to the Touchable of each star. */
export function StarPicker({ value, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <Row
      gap={0}
      justify="center"
      role="radiogroup"
      aria-label={t('reviews.editor.stars')}
    >
      {STAR_VALUES.map(stars => (
        <Touchable
          key={stars}
          role="radio"
          aria-label={t('reviews.starCount', { count: stars })}
          aria-checked={stars === value}
          onPress={() => onChange(stars)}
          style={styles.star}
          {...props}
        >
          <Icon
            name={stars <= value ? 'star' : 'star-outline'}
            size={40}
            color="star"
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ star: { padding: 4 } });
