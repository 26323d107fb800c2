import { TRACK_RECORD_PARTS } from '@dandali/common/reviews.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  IconCircle,
  ListGroup,
  ListRow,
  Row,
  Section,
  Tag,
  Text,
} from '../../components';
import { formatNumber } from '../../utils/format';
import { formatRating } from '../../utils/ratings';
import { REVIEW_ROUTES } from '../../utils/routes/reviews';
import { TRACK_RECORD_ICONS } from '../Reviews/trackRecordIcons';

function PartFigure({ part, value }) {
  const { t } = useTranslation();
  const isRating = part === 'rating';
  return (
    <Row gap={10} accessible style={styles.figure}>
      <IconCircle {...TRACK_RECORD_ICONS[part]} />
      <Column flex={1}>
        <Text variant="header">
          {isRating ? formatRating(value) : formatNumber(value)}
        </Text>
        <Text variant="secondary">
          {isRating
            ? t('reviews.count', { count: value.count })
            : t(`trackRecord.units.${part}`, { count: value })}
        </Text>
      </Column>
    </Row>
  );
}

/** `trackRecord` holds only the public parts. Those without a value are not shown. */
export function ProfileTrackRecord({ trackRecord, isOwnProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const parts = TRACK_RECORD_PARTS.filter(part => trackRecord[part]);
  if (parts.length === 0 && !isOwnProfile) {
    return null;
  }
  return (
    <Section
      title={t('trackRecord.title')}
      action={
        <Tag
          tone="success"
          icon="check-decagram"
          label={t('trackRecord.source')}
        />
      }
    >
      <ListGroup>
        {parts.length > 0 ? (
          <Row gap={12} canWrap style={styles.figures}>
            {parts.map(part => (
              <PartFigure key={part} part={part} value={trackRecord[part]} />
            ))}
          </Row>
        ) : null}
        {isOwnProfile ? (
          <ListRow
            icon="eye-outline"
            tone="neutral"
            title={t('trackRecord.chooseParts')}
            subtitle={t('trackRecord.choosePartsHint')}
            onPress={() => navigation.navigate(REVIEW_ROUTES.trackRecord)}
          />
        ) : null}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  figures: { padding: 14 },
  figure: { flexGrow: 1, flexBasis: '45%' },
});
