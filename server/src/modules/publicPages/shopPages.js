import { buildLinkUrl } from '@dandali/common/links.js';
import { isShopKind } from '@dandali/common/listings.js';
import {
  mdiAccountOutline,
  mdiClockOutline,
  mdiMapMarkerOutline,
  mdiStorefrontOutline,
  mdiTruckOutline,
} from './icons.js';
import { fetchVisibleBusiness } from '../businesses/queries.js';
import { serializeBusiness } from '../businesses/serializers.js';
import { buildExcerpt } from '../content/articles.js';
import { getListing, listListings } from '../listings/service.js';
import { serializeAuthor } from '../users/authors.js';
import {
  assertActiveAuthor,
  buildRatingFact,
  buildSection,
  describeMember,
  describeOrganisation,
} from './pageModel.js';

const BUSINESS_LISTING_COUNT = 4;
const LISTING_TITLE_LENGTH = 50;

function formatListingPrice(
  { t, formatMoney },
  { kind, priceMinor, priceUnit, currency },
) {
  if (priceMinor === 0) {
    return isShopKind(kind)
      ? t('pages.free')
      : t('pages.listing.priceOnRequest');
  }
  return t(`pages.listing.prices.${priceUnit}`, {
    price: formatMoney(priceMinor, currency),
  });
}

function listFulfilmentFacts(
  { t, formatMoney },
  { kind, offersDelivery, deliveryFeeMinor, offersPickup, currency },
) {
  if (!isShopKind(kind)) {
    return [];
  }
  const deliveryFee =
    deliveryFeeMinor === 0
      ? t('pages.free')
      : formatMoney(deliveryFeeMinor, currency);
  return [
    {
      icon: mdiTruckOutline,
      label: t('pages.listing.delivery'),
      value: offersDelivery && deliveryFee,
    },
    {
      icon: mdiStorefrontOutline,
      label: t('pages.listing.pickup'),
      value: offersPickup && t('pages.free'),
    },
  ];
}

function getListingNotice({ t }, { kind, status }) {
  if (status === 'sold') {
    return { tone: 'warning', text: t('pages.listing.soldNotice') };
  }
  return isShopKind(kind)
    ? { tone: 'success', text: t('pages.listing.protectionNotice') }
    : null;
}

export async function getListingPage(context, locale, { id }) {
  const { t } = locale;
  const listing = await getListing(context, { viewerId: null, listingId: id });
  assertActiveAuthor(listing.seller);
  const price = formatListingPrice(locale, listing);
  const location = locale.formatLocation(listing);
  const actionLabel = isShopKind(listing.kind)
    ? t('pages.listing.action')
    : t('pages.business.action');
  return {
    label: t(`pages.listing.kinds.${listing.kind}`),
    title: listing.title,
    summary: [price, location, listing.description],
    coverUrl: listing.imageUrl,
    amount: price,
    owner: listing.business
      ? describeOrganisation(listing.business)
      : describeMember(listing.seller),
    notice: getListingNotice(locale, listing),
    facts: [
      {
        icon: mdiMapMarkerOutline,
        label: t('pages.location'),
        value: location,
      },
      ...listFulfilmentFacts(locale, listing),
      buildRatingFact(t, listing.rating),
    ],
    sections: [
      buildSection(t('pages.listing.description'), listing.description),
    ],
    actionLabel: listing.status === 'active' && actionLabel,
  };
}

export async function getBusinessPage(context, locale, { id }) {
  const { t } = locale;
  const business = serializeBusiness(
    await fetchVisibleBusiness(context.db, { viewerId: null, businessId: id }),
  );
  const owner = serializeAuthor(business.owner);
  assertActiveAuthor(owner);
  const { items: listings } = await listListings(context, {
    viewerId: null,
    businessId: id,
    pageSize: BUSINESS_LISTING_COUNT,
  });
  const category = t(`pages.business.categories.${business.category}`);
  const location = locale.formatLocation(business);
  return {
    label: category,
    title: business.name,
    summary: [category, location, business.description],
    owner: describeOrganisation(business),
    hasPortrait: true,
    facts: [
      {
        icon: mdiMapMarkerOutline,
        label: t('pages.location'),
        value: location,
      },
      {
        icon: mdiClockOutline,
        label: t('pages.business.openingHours'),
        value: business.openingHours,
      },
      {
        icon: mdiAccountOutline,
        label: t('pages.business.owner'),
        value: owner.name,
      },
      buildRatingFact(t, business.rating),
    ],
    sections: [buildSection(t('pages.about'), business.description)],
    listings: listings.map(listing => ({
      path: buildLinkUrl('', { type: 'listing', id: listing.id }),
      title: buildExcerpt(listing.title, LISTING_TITLE_LENGTH),
      imageUrl: listing.imageUrl,
      price: formatListingPrice(locale, listing),
    })),
    actionLabel: t('pages.business.action'),
  };
}
