import { REFUND_NOTICE_HOURS } from '@dandali/common/bookings.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { useMentor } from '../../api/mentors';
import {
  ActionBar,
  Avatar,
  Button,
  Card,
  Column,
  describeMember,
  DetailScreen,
  FactList,
  Header,
  ListGroup,
  ListRow,
  MemberRow,
  Row,
  Section,
  Text,
} from '../../components';
import { RatingLine } from '../../components/content/Rating';
import { ShareButton } from '../../components/controls/ShareButton';
import { LinkedText } from '../../components/content/LinkedText';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { formatNumber } from '../../utils/format';
import { formatCoins, formatMoney } from '../../utils/money';
import { BOOKING_ROUTES, MENTOR_ROUTES } from '../../utils/routes/mentors';
import { LatestReviews } from '../Reviews/LatestReviews';
import { NextSlot } from './MentorCard';
import { MentorTags } from './MentorSummary';

function describePrice(t, { priceCoins, priceMinor, currency }) {
  const [price = t('mentors.free'), otherPrice] = [
    priceCoins > 0 && formatCoins(priceCoins),
    priceMinor > 0 && formatMoney(priceMinor, currency),
  ].filter(Boolean);
  return {
    value: price,
    caption: otherPrice
      ? t('mentors.facts.otherPrice', { price: otherPrice })
      : t('mentors.facts.perSession'),
  };
}

function listFacts(t, mentor) {
  const { durationsMin, sessionCount } = mentor;
  const [shortest, longest] = durationsMin;
  const durationFact = {
    icon: 'clock-outline',
    value: longest
      ? t('mentors.facts.bothDurations', { shortest, longest })
      : shortest,
    caption: t('mentors.facts.minutes'),
  };
  const experienceFact = {
    icon: 'video-outline',
    value:
      sessionCount > 0 ? formatNumber(sessionCount) : t('mentors.facts.new'),
    caption: t('mentors.facts.sessions', { count: sessionCount }),
  };
  const priceFact = { icon: 'cash-multiple', ...describePrice(t, mentor) };
  return shortest
    ? [priceFact, durationFact, experienceFact]
    : [priceFact, experienceFact];
}

function MentorDetails({ mentor }) {
  const { t } = useTranslation();
  const { member } = mentor;
  return (
    <>
      <ModerationNotice moderationStatus={mentor.moderationStatus} />
      <Column gap={4} align="center">
        <Avatar name={member.name} url={member.avatarUrl} size={96} />
        <Text variant="title" role="heading" isCentered>
          {member.name}
        </Text>
        <Text color="textSecondary" isCentered>
          {describeMember(member)}
        </Text>
        <RatingLine rating={mentor.rating} />
      </Column>
      <FactList facts={listFacts(t, mentor)} />
      <Card gap={10}>
        <Text variant="heading" role="heading">
          {t('mentors.about')}
        </Text>
        {mentor.about ? <LinkedText text={mentor.about} /> : null}
        <MentorTags mentor={mentor} />
      </Card>
      <LatestReviews
        reviews={mentor.latestReviews}
        subjectType="mentor"
        subjectId={mentor.id}
        subjectName={member.name}
      />
      <ListGroup>
        <MemberRow member={member} subtitle={t('mentors.viewProfile')} />
      </ListGroup>
      <Section title={t('mentors.terms.title')}>
        <ListGroup>
          <ListRow
            icon="video-outline"
            title={t('mentors.terms.callTitle')}
            subtitle={t('mentors.terms.callMessage')}
          />
          <ListRow
            icon="shield-check-outline"
            tone="success"
            title={t('mentors.terms.refundTitle')}
            subtitle={t('mentors.terms.refundMessage', {
              hours: REFUND_NOTICE_HOURS,
            })}
          />
        </ListGroup>
      </Section>
    </>
  );
}

function MentorFooter({ mentor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnProfile = useUserId() === mentor.id;
  return (
    <ActionBar>
      <Row>
        <NextSlot mentor={mentor} />
        {isOwnProfile ? (
          <Button
            variant="tonal"
            label={t('mentors.setup.title')}
            onPress={() => navigation.navigate(MENTOR_ROUTES.setup)}
          />
        ) : (
          <Button
            label={t('mentors.chooseTime')}
            isDisabled={!mentor.nextSlotAt}
            onPress={() =>
              navigation.navigate(BOOKING_ROUTES.create, {
                mentorId: mentor.id,
              })
            }
          />
        )}
      </Row>
    </ActionBar>
  );
}

export function MentorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useMentor(route.params.mentorId);
  const member = query.data?.member;
  const actions = member ? (
    <>
      <ShareButton
        link={{ type: 'mentor', id: member.id }}
        message={t('mentors.shareMessage', { name: member.name })}
      />
      <ContentMenu
        targetType="mentor"
        targetId={member.id}
        author={member}
        onBlocked={navigation.goBack}
      />
    </>
  ) : null;
  return (
    <DetailScreen
      query={query}
      header={<Header actions={actions} />}
      renderContent={mentor => <MentorDetails mentor={mentor} />}
      renderFooter={mentor => <MentorFooter mentor={mentor} />}
    />
  );
}
