import { STAR_VALUES } from '@dandali/common/reviews.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card, Column, Icon, ProgressBar, Row, Text } from '../../components';
import { Stars } from '../../components/content/Rating';
import { formatRating } from '../../utils/ratings';

/** `starCounts` holds the number of reviews for each of STAR_VALUES. */
export function RatingBreakdown({ rating, starCounts }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={20}>
        <Column gap={2} align="center">
          <Text variant="display" maxFontSizeMultiplier={1.3}>
            {formatRating(rating)}
          </Text>
          <Stars value={rating.average} size={18} />
          <Text variant="secondary">
            {t('reviews.count', { count: rating.count })}
          </Text>
        </Column>
        <Column flex={1} gap={2} style={styles.bars}>
          {STAR_VALUES.map((stars, index) => (
            <Row key={stars}>
              <Text variant="tag" color="textSecondary" aria-hidden>
                {stars}
              </Text>
              <Column flex={1}>
                <ProgressBar
                  label={t('reviews.starCount', { count: stars })}
                  progress={starCounts[index] / rating.count}
                  color="star"
                />
              </Column>
            </Row>
          ))}
        </Column>
      </Row>
      <Divider bold />
      <Row gap={10}>
        <Icon name="check-decagram" size={20} color="success" />
        <Text variant="secondary">{t('reviews.verificationNotice')}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ bars: { flexDirection: 'column-reverse' } });
