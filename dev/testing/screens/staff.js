import {
  exhaustRefundAttempts,
  openTestDispute,
  payByCard,
} from '../fixtures/payments.js';
import { createTestRoom } from '../fixtures/rooms.js';
import {
  createTestModerator,
  createTestReports,
  suspendTestMember,
} from '../fixtures/safety.js';
import { callApi } from '../fixtures/server.js';
import {
  BODY_TEXT,
  createSampleMember,
  createSampleOrder,
  createSamplePost,
  createSampleProgramme,
  createSampleWithdrawal,
  LISTING_TITLE,
  MEMBER_NAME,
  PROGRAMME_TITLE,
} from './sampleData.js';

async function createReportedPost(app) {
  const post = await createSamplePost(app);
  const target = { targetType: 'post', targetId: post.id };
  await createTestReports(app, target);
  return target;
}

async function createSuspendedMember(app, moderator) {
  const member = await createSampleMember(app);
  await suspendTestMember(app, member, { moderator });
  return member;
}

export const STAFF_CASES = {
  ModerationQueue: {
    apiPath: '/staff/reports',
    expectedText: BODY_TEXT,
    emptyText: 'No open reports',
    createUser: createTestModerator,
    async setUp(app) {
      await createReportedPost(app);
    },
  },
  ReportCase: {
    apiPath: '/staff/reports/post/:id',
    expectedText: BODY_TEXT,
    createUser: createTestModerator,
    setUp: createReportedPost,
  },
  ProgrammeVerification: {
    apiPath: '/programmes/:id',
    expectedText: PROGRAMME_TITLE,
    createUser: createTestModerator,
    setUp: async app => ({
      programmeId: (await createSampleProgramme(app)).id,
    }),
  },
  MemberRecord: {
    apiPath: '/staff/members/:id',
    expectedText: MEMBER_NAME,
    emptyText: 'A clean record',
    createUser: createTestModerator,
    setUp: async (app, user) => ({
      userId: (await createSuspendedMember(app, user)).id,
    }),
    setUpEmpty: async app => ({ userId: (await createSampleMember(app)).id }),
  },
  StaffActionLog: {
    apiPath: '/staff/actions',
    expectedText: MEMBER_NAME,
    emptyText: 'No decisions yet',
    createUser: createTestModerator,
    async setUp(app, user) {
      await createSuspendedMember(app, user);
    },
  },
  RoomEditor: {
    apiPath: '/rooms/:id',
    expectedText: 'Topic',
    createUser: createTestModerator,
    async setUp(app) {
      const { room } = await createTestRoom(app, {
        name: 'Solar installers',
        memberCount: 0,
      });
      return { roomId: room.id };
    },
  },
  Finance: {
    apiPath: '/staff/finance',
    expectedText: 'Withdrawal queue',
    createUser: createTestModerator,
    async setUp(app) {
      await createSampleWithdrawal(app);
    },
  },
  WithdrawalQueue: {
    apiPath: '/staff/withdrawals',
    expectedText: MEMBER_NAME,
    emptyText: 'Nothing here',
    createUser: createTestModerator,
    async setUp(app) {
      await createSampleWithdrawal(app);
    },
  },
  WithdrawalReview: {
    apiPath: '/staff/withdrawals/:id',
    expectedText: MEMBER_NAME,
    createUser: createTestModerator,
    setUp: async app => ({
      withdrawalId: (await createSampleWithdrawal(app)).id,
    }),
  },
  Disputes: {
    apiPath: '/staff/disputes',
    expectedText: LISTING_TITLE,
    emptyText: 'No open disputes',
    createUser: createTestModerator,
    async setUp(app) {
      const buyer = await createSampleMember(app);
      const order = await createSampleOrder(app, { buyer, status: 'shipped' });
      await openTestDispute(app, buyer, order.id);
    },
  },
  FailedRefunds: {
    apiPath: '/staff/refunds',
    expectedText: MEMBER_NAME,
    emptyText: 'No failed refunds',
    createUser: createTestModerator,
    async setUp(app) {
      const buyer = await createSampleMember(app);
      const order = await createSampleOrder(app, { buyer });
      const payment = await payByCard(app, buyer, order.id);
      await callApi(app, buyer, 'POST', `/orders/${order.id}/cancel`, {});
      await exhaustRefundAttempts(app, payment);
    },
  },
  ExchangeRates: {
    apiPath: '/staff/exchange-rates',
    expectedText: 'Ghana Cedi',
    emptyText: 'Only US dollars so far',
    createUser: createTestModerator,
  },
};
