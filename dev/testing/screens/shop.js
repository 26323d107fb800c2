import { addToCart } from '../fixtures/orders.js';
import {
  BODY_TEXT,
  createSampleBusiness,
  createSampleEnquiry,
  createSampleListing,
  createSampleMember,
  createSampleOrder,
  createSampleReview,
  LISTING_TITLE,
  MEMBER_NAME,
  ORGANISATION_NAME,
} from './sampleData.js';

async function createBusinessWithListing(app) {
  const owner = await createSampleMember(app);
  const business = await createSampleBusiness(app, owner);
  await createSampleListing(app, owner);
  return business;
}

/** Returns the id of the cart's one group. */
async function fillCart(app, user) {
  const seller = await createSampleMember(app);
  const listing = await createSampleListing(app, seller);
  await addToCart(app, user, listing);
  return `${seller.id}:${listing.currency}`;
}

export const SHOP_CASES = {
  ShopTab: {
    apiPath: '/listings',
    expectedText: LISTING_TITLE,
    emptyText: 'The Marketplace is just opening',
    async setUp(app) {
      await createSampleListing(app);
    },
  },
  Listing: {
    apiPath: '/listings/:id',
    expectedText: LISTING_TITLE,
    setUp: async app => ({ listingId: (await createSampleListing(app)).id }),
  },
  ListingEditor: {
    apiPath: '/listings/:id',
    expectedText: 'Photos',
    setUp: async (app, user) => ({
      listingId: (await createSampleListing(app, user)).id,
    }),
  },
  MyListings: {
    apiPath: '/me/listings',
    expectedText: LISTING_TITLE,
    emptyText: 'Nothing listed yet',
    async setUp(app, user) {
      await createSampleListing(app, user);
    },
  },
  Cart: {
    apiPath: '/cart',
    expectedText: LISTING_TITLE,
    emptyText: 'Your cart is empty',
    async setUp(app, user) {
      await fillCart(app, user);
    },
  },
  Checkout: {
    apiPath: '/cart',
    expectedText: LISTING_TITLE,
    emptyText: 'Nothing to check out',
    setUp: async (app, user) => ({ groupId: await fillCart(app, user) }),
    setUpEmpty: () => ({ groupId: 'unknown' }),
  },
  Orders: {
    apiPath: '/orders',
    expectedText: LISTING_TITLE,
    emptyText: 'No orders yet',
    async setUp(app, user) {
      await createSampleOrder(app, { buyer: user, status: 'shipped' });
    },
  },
  SellerOrders: {
    apiPath: '/orders',
    expectedText: LISTING_TITLE,
    emptyText: 'No orders yet',
    async setUp(app, user) {
      await createSampleOrder(app, { seller: user, status: 'paid' });
    },
  },
  Order: {
    apiPath: '/orders/:id',
    expectedText: LISTING_TITLE,
    async setUp(app, user) {
      const order = await createSampleOrder(app, {
        buyer: user,
        status: 'shipped',
      });
      return { orderId: order.id };
    },
  },
  BusinessDirectory: {
    apiPath: '/businesses',
    expectedText: ORGANISATION_NAME,
    emptyText: 'No businesses yet',
    async setUp(app) {
      await createSampleBusiness(app);
    },
  },
  BusinessProfile: {
    apiPath: '/businesses/:id',
    expectedText: LISTING_TITLE,
    setUp: async app => ({
      businessId: (await createBusinessWithListing(app)).id,
    }),
  },
  BusinessListings: {
    apiPath: '/listings',
    expectedText: LISTING_TITLE,
    emptyText: 'Nothing is listed yet',
    async setUp(app) {
      const { id, name } = await createBusinessWithListing(app);
      return { businessId: id, businessName: name, kind: 'product' };
    },
    async setUpEmpty(app) {
      const { id, name } = await createSampleBusiness(app);
      return { businessId: id, businessName: name, kind: 'product' };
    },
  },
  MyBusiness: {
    apiPath: '/me/business',
    expectedText: ORGANISATION_NAME,
    async setUp(app, user) {
      await createSampleBusiness(app, user);
    },
  },
  BusinessEditor: {
    apiPath: '/me/business',
    expectedText: 'Published',
    async setUp(app, user) {
      await createSampleBusiness(app, user);
    },
  },
  EnquiriesInbox: {
    apiPath: '/me/business/enquiries',
    expectedText: MEMBER_NAME,
    emptyText: 'No enquiries yet',
    async setUp(app, user) {
      await createSampleEnquiry(app, { owner: user });
    },
  },
  SentEnquiries: {
    apiPath: '/me/enquiries',
    expectedText: ORGANISATION_NAME,
    emptyText: "You haven't asked anyone yet",
    async setUp(app, user) {
      await createSampleEnquiry(app, { sender: user });
    },
  },
  Enquiry: {
    apiPath: '/enquiries/:id',
    expectedText: BODY_TEXT,
    setUp: async (app, user) => ({
      enquiryId: (await createSampleEnquiry(app, { sender: user })).id,
    }),
  },
  Reviews: {
    apiPath: '/reviews',
    expectedText: BODY_TEXT,
    emptyText: 'No reviews yet',
    async setUp(app, user) {
      await createSampleReview(app, { seller: user });
      return { subjectType: 'member', subjectId: user.id };
    },
    setUpEmpty: (app, user) => ({ subjectType: 'member', subjectId: user.id }),
  },
  Review: {
    apiPath: '/reviews/:id',
    expectedText: BODY_TEXT,
    setUp: async (app, user) => ({
      reviewId: (await createSampleReview(app, { seller: user })).id,
    }),
  },
  ReviewEditor: {
    apiPath: '/reviews/:id',
    expectedText: 'Tell others more',
    setUp: async (app, user) => ({
      reviewId: (await createSampleReview(app, { buyer: user })).id,
    }),
  },
  ReviewReplyEditor: {
    apiPath: '/reviews/:id',
    expectedText: BODY_TEXT,
    setUp: async (app, user) => ({
      reviewId: (await createSampleReview(app, { seller: user })).id,
    }),
  },
  TrackRecord: {
    apiPath: '/me/track-record',
    expectedText: 'Reviews about me',
    async setUp(app, user) {
      await createSampleReview(app, { seller: user });
    },
  },
};
