import { isShopKind } from '@dandali/common/listings.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../assets/theme';
import {
  Carousel,
  Column,
  Icon,
  ListGroup,
  ListRow,
  MemberRow,
  Notice,
  Row,
  Section,
  Tag,
  TagList,
  Text,
  TextCard,
} from '../../components';
import { RatingLine } from '../../components/content/Rating';
import { PriceEstimate } from '../../components/money/PriceEstimate';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { BusinessRow } from '../Businesses/BusinessRow';
import { LatestReviews } from '../Reviews/LatestReviews';
import { DraftBusinessNotice } from './DraftBusinessNotice';
import { ListingCard } from './ListingCard';
import { ListingGallery } from './ListingGallery';
import { ListingImage } from './ListingImage';
import {
  FULFILMENT_ICONS,
  formatCost,
  formatListingPrice,
  formatLocation,
  getPriceColor,
} from './listingLabels';
import { ListingStatusTag } from './ListingStatusTag';

function ListingHeading({ listing }) {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      <Column gap={2}>
        <Text variant="header" role="heading">
          {listing.title}
        </Text>
        <Row align="baseline" rowGap={0} canWrap>
          <Text variant="title" color={getPriceColor(listing)}>
            {formatListingPrice(t, listing)}
          </Text>
          <PriceEstimate
            amountMinor={listing.priceMinor}
            currency={listing.currency}
          />
        </Row>
      </Column>
      <RatingLine rating={listing.rating} />
      <Row gap={4}>
        <Icon name="map-marker-outline" size={16} />
        <Text variant="secondary">
          {joinDetails(
            formatLocation(listing),
            formatElapsedTime(listing.createdAt),
          )}
        </Text>
      </Row>
      <TagList>
        <ListingStatusTag listing={listing} />
        {listing.kind === 'product' ? null : (
          <Tag tone="primary" label={t(`shop.kinds.${listing.kind}`)} />
        )}
        {isShopKind(listing.kind) ? (
          <Tag label={t(`shop.categories.${listing.category}`)} />
        ) : null}
      </TagList>
    </Column>
  );
}

function PurchaseTerms({ listing }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {listing.offersDelivery ? (
        <ListRow
          icon={FULFILMENT_ICONS.delivery}
          title={t('shop.fulfilment.delivery')}
          subtitle={t('shop.detail.deliveryTerms')}
          trailing={
            <Text variant="bodyStrong">
              {formatCost(t, listing.deliveryFeeMinor, listing.currency)}
            </Text>
          }
        />
      ) : null}
      {listing.offersPickup ? (
        <ListRow
          icon={FULFILMENT_ICONS.pickup}
          title={t('shop.fulfilment.pickup')}
          subtitle={formatLocation(listing)}
          trailing={<Text variant="bodyStrong">{t('shop.free')}</Text>}
        />
      ) : null}
      {listing.priceMinor > 0 ? (
        <ListRow
          icon="shield-check-outline"
          tone="success"
          title={t('shop.detail.protectionTitle')}
          subtitle={t('shop.detail.protection')}
        />
      ) : null}
    </ListGroup>
  );
}

function RelatedListings({ listing }) {
  const { t } = useTranslation();
  return (
    <Section
      title={
        isShopKind(listing.kind)
          ? t('shop.detail.similarItems')
          : t('shop.detail.moreFromBusiness')
      }
    >
      <Carousel>
        {listing.relatedListings.map(relatedListing => (
          <ListingCard
            key={relatedListing.id}
            listing={relatedListing}
            style={styles.relatedCard}
          />
        ))}
      </Carousel>
    </Section>
  );
}

export function ListingDetails({ listing }) {
  const { t } = useTranslation();
  const isShopItem = isShopKind(listing.kind);
  return (
    <>
      <ModerationNotice moderationStatus={listing.moderationStatus} />
      {listing.status === 'hidden' ? (
        <Notice
          tone="neutral"
          icon="eye-off-outline"
          message={t('shop.detail.hiddenNotice')}
        />
      ) : null}
      {isShopItem || listing.business ? null : <DraftBusinessNotice />}
      {listing.images.length > 0 ? (
        <ListingGallery urls={listing.images} />
      ) : (
        <ListingImage
          listing={listing}
          iconSize={48}
          style={styles.placeholder}
        />
      )}
      <ListingHeading listing={listing} />
      <TextCard
        title={t('shop.description')}
        text={listing.description}
        isFoldable
      />
      {isShopItem ? <PurchaseTerms listing={listing} /> : null}
      <LatestReviews
        reviews={listing.latestReviews}
        subjectType="listing"
        subjectId={listing.id}
        subjectName={listing.title}
      />
      <Section title={t('shop.detail.offeredBy')}>
        <ListGroup>
          {listing.business ? (
            <BusinessRow business={listing.business} />
          ) : null}
          <MemberRow member={listing.seller} avatarSize={46} />
        </ListGroup>
      </Section>
      {listing.relatedListings.length > 0 ? (
        <RelatedListings listing={listing} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: 120, borderRadius: RADIUS.hero },
  relatedCard: { width: 160 },
});
