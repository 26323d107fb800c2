import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import {
  Column,
  CompanyLogo,
  Hero,
  Icon,
  ListGroup,
  ListRow,
  MemberRow,
  Notice,
  Row,
  Section,
  Text,
  TextCard,
} from '../../components';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { useTheme } from '../../providers/ThemeProvider';
import { formatMonth } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { formatRating } from '../../utils/ratings';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { SHOP_ROUTES } from '../../utils/routes/shop';
import { LatestReviews } from '../Reviews/LatestReviews';
import { formatLocation } from '../Shop/listingLabels';
import { ListingSection } from './ListingSection';

// A longer name uses a smaller font, so that it does not fill the screen.
const MAX_TITLE_LENGTH = 32;

function HeroFact({ icon, text }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="onHero" />
      <Text variant="secondary" color="onHero">
        {text}
      </Text>
    </Row>
  );
}

function BusinessHero({ business }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { category, openingHours, rating } = business;
  const name = business.name || t('businesses.profile.unnamed');
  return (
    <Hero>
      <Row gap={14}>
        <View style={[styles.logoFrame, { backgroundColor: colors.onHero }]}>
          <CompanyLogo name={name} url={business.logoUrl} size={64} />
        </View>
        <Column flex={1}>
          <Text
            variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            color="onHero"
            role="heading"
          >
            {name}
          </Text>
          {category ? (
            <Text color="onHero">{t(`businesses.categories.${category}`)}</Text>
          ) : null}
        </Column>
      </Row>
      <Column
        gap={8}
        style={[styles.facts, { backgroundColor: colors.heroShade }]}
      >
        {rating ? (
          <HeroFact
            icon="star"
            text={joinDetails(
              formatRating(rating),
              t('reviews.count', { count: rating.count }),
            )}
          />
        ) : null}
        <HeroFact icon="map-marker-outline" text={formatLocation(business)} />
        {openingHours ? (
          <HeroFact icon="clock-outline" text={openingHours} />
        ) : null}
        <HeroFact
          icon="calendar-check-outline"
          text={t('businesses.profile.since', {
            month: formatMonth(business.createdAt),
          })}
        />
      </Column>
    </Hero>
  );
}

function OwnerShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="inbox-outline"
        title={t('enquiries.inboxTitle')}
        subtitle={t('businesses.profile.inboxHint')}
        onPress={() => navigation.navigate(BUSINESS_ROUTES.enquiriesInbox)}
      />
      <ListRow
        icon="tag-multiple-outline"
        title={t('businesses.profile.listings')}
        subtitle={t('businesses.profile.listingsHint')}
        onPress={() => navigation.navigate(SHOP_ROUTES.myListings)}
      />
    </ListGroup>
  );
}

export function BusinessDetails({ business, isOwn }) {
  const { t } = useTranslation();
  const { description, sections } = business;
  return (
    <>
      <ModerationNotice moderationStatus={business.moderationStatus} />
      {business.published ? null : (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          message={t('businesses.profile.draft')}
        />
      )}
      <BusinessHero business={business} />
      {isOwn ? <OwnerShortcuts /> : null}
      <TextCard
        title={t('businesses.profile.about')}
        text={description}
        isFoldable
      />
      {sections.map(section => (
        <ListingSection
          key={section.kind}
          business={business}
          section={section}
        />
      ))}
      {sections.length === 0 && !isOwn ? (
        <Notice tone="neutral" message={t('businesses.profile.noListings')} />
      ) : null}
      <LatestReviews
        reviews={business.latestReviews}
        subjectType="business"
        subjectId={business.id}
        subjectName={business.name}
      />
      <Section title={t('businesses.profile.owner')}>
        <ListGroup>
          <MemberRow member={business.owner} />
        </ListGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  logoFrame: { padding: 2, borderRadius: 18 },
  facts: { padding: 12, borderRadius: RADIUS.card },
});
