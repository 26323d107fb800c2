import { STAR_VALUES } from '@dandali/common/reviews.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { formatRating } from '../../utils/ratings';
import { Row } from '../layout/Flex';
import { Icon } from './Icon';
import { Text } from './Text';

function getStarIcon(filledFraction) {
  if (filledFraction >= 0.75) {
    return 'star';
  }
  return filledFraction >= 0.25 ? 'star-half-full' : 'star-outline';
}

/** Five stars, filled to the half star nearest to `value`. */
export function Stars({ value, size = 16 }) {
  const { t } = useTranslation();
  return (
    <Row
      gap={0}
      accessible
      role="img"
      aria-label={t('reviews.ratingLabel', { value })}
    >
      {STAR_VALUES.map((stars, index) => (
        <Icon
          key={stars}
          name={getStarIcon(value - index)}
          size={size}
          color="star"
        />
      ))}
    </Row>
  );
}

/** A star, the average of `rating` and `caption` (by default the number of reviews). Null renders nothing. */
export function RatingLine({ rating, caption }) {
  const { t } = useTranslation();
  if (!rating) {
    return null;
  }
  const value = formatRating(rating);
  const captionText = caption ?? t('reviews.count', { count: rating.count });
  return (
    <Row gap={3}>
      <Icon name="star" size={15} color="star" />
      <Text
        variant="secondary"
        numberOfLines={1}
        aria-label={`${t('reviews.ratingLabel', { value })}, ${captionText}`}
      >
        <Text variant="secondaryStrong">{value}</Text> · {captionText}
      </Text>
    </Row>
  );
}

/** The average of `rating` on an opaque pill, for use on top of a picture. Null renders nothing. */
export function RatingPill({ rating, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!rating) {
    return null;
  }
  const value = formatRating(rating);
  return (
    <Row
      gap={2}
      style={[styles.pill, { backgroundColor: colors.surface }, style]}
    >
      <Icon name="star" size={15} color="star" />
      <Text
        variant="secondaryStrong"
        aria-label={t('reviews.ratingLabel', { value })}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingVertical: 2,
    paddingLeft: 5,
    paddingRight: 8,
    borderRadius: RADIUS.pill,
  },
});
