import { callApi } from '../fixtures/server.js';
import {
  BODY_TEXT,
  createSampleBacking,
  createSampleOrder,
  createSamplePitch,
  createSampleWithdrawal,
  LISTING_TITLE,
  MEMBER_NAME,
  PITCH_TITLE,
  VIEWER_NAME,
} from './sampleData.js';

async function setUpOwnPitch(app, user) {
  return { pitchId: (await createSamplePitch(app, user)).id };
}

export const MONEY_CASES = {
  Wallet: {
    apiPath: '/wallet',
    expectedText: '1,234,500',
    emptyText: 'No coins yet',
    async setUp(app, user) {
      await createSampleWithdrawal(app, user);
    },
  },
  UnreleasedEarnings: {
    apiPath: '/wallet/earnings',
    expectedText: LISTING_TITLE,
    emptyText: 'Nothing is waiting',
    async setUp(app, user) {
      await createSampleOrder(app, { seller: user, status: 'shipped' });
    },
  },
  Withdraw: { apiPath: '/withdrawals', expectedText: 'Coins to withdraw' },
  Withdrawals: {
    apiPath: '/withdrawals',
    expectedText: '1,234,500',
    emptyText: 'No withdrawals yet',
    async setUp(app, user) {
      await createSampleWithdrawal(app, user);
    },
  },
  Withdrawal: {
    apiPath: '/withdrawals/:id',
    expectedText: VIEWER_NAME,
    setUp: async (app, user) => ({
      withdrawalId: (await createSampleWithdrawal(app, user)).id,
    }),
  },
  Payment: {
    apiPath: '/purchases/:id',
    expectedText: LISTING_TITLE,
    async setUp(app, user) {
      const order = await createSampleOrder(app, { buyer: user });
      return { purchaseId: order.id };
    },
  },
  Receipt: {
    apiPath: '/purchases/:id',
    expectedText: LISTING_TITLE,
    async setUp(app, user) {
      const order = await createSampleOrder(app, {
        buyer: user,
        status: 'shipped',
      });
      return { purchaseId: order.id };
    },
  },
  IdeaBox: {
    apiPath: '/pitches',
    expectedText: PITCH_TITLE,
    emptyText: 'No ideas are raising funds',
    async setUp(app) {
      await createSampleBacking(app, await createSamplePitch(app));
    },
  },
  PitchDetail: {
    apiPath: '/pitches/:id',
    expectedText: PITCH_TITLE,
    async setUp(app) {
      const pitch = await createSamplePitch(app);
      await createSampleBacking(app, pitch);
      return { pitchId: pitch.id };
    },
  },
  PitchUpdates: {
    apiPath: '/pitches/:id/updates',
    expectedText: BODY_TEXT,
    emptyText: 'No updates yet',
    async setUp(app, user) {
      const pitch = await createSamplePitch(app, user);
      await callApi(app, user, 'POST', `/pitches/${pitch.id}/updates`, {
        body: BODY_TEXT,
      });
      return { pitchId: pitch.id };
    },
    setUpEmpty: setUpOwnPitch,
  },
  PitchUpdateEditor: { expectedText: 'Post update', setUp: setUpOwnPitch },
  PitchBackers: {
    apiPath: '/pitches/:id/backings',
    expectedText: MEMBER_NAME,
    emptyText: 'No backers yet',
    async setUp(app, user) {
      const pitch = await createSamplePitch(app, user);
      await createSampleBacking(app, pitch);
      return { pitchId: pitch.id };
    },
    setUpEmpty: setUpOwnPitch,
  },
  PitchEditor: {
    apiPath: '/pitches/:id',
    expectedText: 'Backers rely on',
    setUp: setUpOwnPitch,
  },
  MyPitches: {
    apiPath: '/me/pitches',
    expectedText: PITCH_TITLE,
    emptyText: 'What would you build?',
    async setUp(app, user) {
      await createSampleBacking(app, await createSamplePitch(app, user));
    },
  },
  MyBackings: {
    apiPath: '/me/backings',
    expectedText: PITCH_TITLE,
    emptyText: "You haven't backed an idea yet",
    async setUp(app, user) {
      await createSampleBacking(app, await createSamplePitch(app), user);
    },
  },
  Backing: {
    apiPath: '/backings/:id',
    expectedText: PITCH_TITLE,
    async setUp(app, user) {
      const pitch = await createSamplePitch(app);
      return { backingId: (await createSampleBacking(app, pitch, user)).id };
    },
  },
};
