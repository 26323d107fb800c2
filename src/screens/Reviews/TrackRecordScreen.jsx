import { TRACK_RECORD_PARTS } from '@dandali/common/reviews.js';
import { useTranslation } from 'react-i18next';
import { useOwnTrackRecord, useSetPartVisibility } from '../../api/reviews';
import {
  Column,
  DetailScreen,
  Header,
  Hero,
  Icon,
  IconCircle,
  ListGroup,
  Row,
  RowListSkeleton,
  Section,
  showErrorToast,
  SkeletonBlock,
  SwitchRow,
  Text,
} from '../../components';
import { formatRating } from '../../utils/ratings';
import { TalentPoolSwitch } from '../Assessments/TalentPoolSwitch';
import { ReceivedReviewsLink } from './ReceivedReviewsLink';
import { TRACK_RECORD_ICONS } from './trackRecordIcons';

function describePart(t, trackRecord, part) {
  if (part !== 'rating') {
    return t('trackRecord.total', { count: trackRecord[part] });
  }
  return trackRecord.rating
    ? t('reviews.ratingLabel', { value: formatRating(trackRecord.rating) })
    : t('trackRecord.total', { count: 0 });
}

function PartSwitch({ trackRecord, part }) {
  const { t } = useTranslation();
  const setVisibility = useSetPartVisibility(part);
  return (
    <SwitchRow
      leading={<IconCircle {...TRACK_RECORD_ICONS[part]} />}
      title={t(`trackRecord.parts.${part}`)}
      subtitle={describePart(t, trackRecord, part)}
      value={
        setVisibility.isPending
          ? setVisibility.variables
          : trackRecord.publicParts.includes(part)
      }
      requiresNetwork
      onChange={isPublic =>
        setVisibility.mutate(isPublic, { onError: showErrorToast })
      }
    />
  );
}

function TrackRecordSettings({ trackRecord }) {
  const { t } = useTranslation();
  return (
    <>
      <Hero>
        <Row gap={14}>
          <Icon name="check-decagram" size={44} color="coin" />
          <Column flex={1} gap={2}>
            <Text variant="header" color="onHero" role="heading">
              {t('trackRecord.heading')}
            </Text>
            <Text variant="secondary" color="onHero">
              {t('trackRecord.explanation')}
            </Text>
          </Column>
        </Row>
      </Hero>
      <ReceivedReviewsLink
        subtitle={t('reviews.count', { count: trackRecord.rating?.count ?? 0 })}
      />
      <Section title={t('trackRecord.publicParts')}>
        <ListGroup>
          {TRACK_RECORD_PARTS.map(part => (
            <PartSwitch key={part} trackRecord={trackRecord} part={part} />
          ))}
        </ListGroup>
        <Text variant="secondary">{t('trackRecord.alwaysPublic')}</Text>
      </Section>
      <Section title={t('profile.badges')}>
        <TalentPoolSwitch />
      </Section>
    </>
  );
}

export function TrackRecordScreen() {
  const { t } = useTranslation();
  const query = useOwnTrackRecord();
  return (
    <DetailScreen
      query={query}
      header={<Header title={t('trackRecord.title')} />}
      skeleton={
        <RowListSkeleton>
          <SkeletonBlock height={98} />
          <SkeletonBlock height={66} />
        </RowListSkeleton>
      }
      renderContent={trackRecord => (
        <TrackRecordSettings trackRecord={trackRecord} />
      )}
    />
  );
}
