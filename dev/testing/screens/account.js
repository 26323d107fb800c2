import { uploadTestDocument } from '../fixtures/media.js';
import { sendTestNotification } from '../fixtures/notifications.js';
import { createTestReports } from '../fixtures/safety.js';
import { callApi } from '../fixtures/server.js';
import { createTestSession } from '../fixtures/users.js';
import {
  BODY_TEXT,
  createSampleMember,
  createSamplePost,
  JOB_TITLE,
  MEMBER_NAME,
  ORGANISATION_NAME,
  VIEWER_NAME,
} from './sampleData.js';

const EMAIL = 'oluwadamilare.adebayo-okonkwo@example.com';

export const ACCOUNT_CASES = {
  SignIn: {
    apiPath: '/config',
    isRequestedAtStartup: true,
    isRequestOptional: true,
    expectedText: 'Send code',
    createUser: () => undefined,
  },
  CodeEntry: {
    expectedText: EMAIL,
    createUser: () => undefined,
    setUp: () => ({ destination: { email: EMAIL } }),
  },
  ProfileSetup: { expectedText: 'Join Dandali', createUser: createTestSession },
  Legal: {
    expectedText: 'Privacy Policy',
    setUp: () => ({ documentName: 'privacy' }),
  },
  MeTab: { apiPath: '/me/overview', expectedText: VIEWER_NAME },
  Profile: {
    apiPath: '/users/:id',
    expectedText: MEMBER_NAME,
    async setUp(app) {
      const member = await createSampleMember(app);
      await createSamplePost(app, member);
      return { userId: member.id };
    },
  },
  ProfileEditor: {
    apiPath: '/me',
    isRequestedAtStartup: true,
    expectedText: 'Skills',
  },
  Notifications: {
    apiPath: '/notifications',
    expectedText: JOB_TITLE,
    emptyText: 'Nothing new yet',
    async setUp(app, user) {
      await sendTestNotification(app, user, {
        params: { companyName: ORGANISATION_NAME, jobTitle: JOB_TITLE },
      });
    },
  },
  Document: {
    apiPath: '/media/document/:id',
    expectedText: VIEWER_NAME,
    async setUp(app, user) {
      const { url } = await uploadTestDocument(app, user);
      return { url, fileName: `${VIEWER_NAME}.pdf` };
    },
  },
  Settings: { expectedText: 'Appearance' },
  Roles: { apiPath: '/me', isRequestedAtStartup: true, expectedText: 'Mentor' },
  NotificationSettings: {
    apiPath: '/me',
    isRequestedAtStartup: true,
    expectedText: 'Orders',
  },
  DataSaver: { expectedText: 'Use less data' },
  Help: {
    apiPath: '/config',
    isRequestOptional: true,
    expectedText: 'How do I withdraw to my bank?',
  },
  DataExport: { apiPath: '/me/export/summary', expectedText: 'Download' },
  DeleteAccount: {
    apiPath: '/me/deletion-preview',
    expectedText: 'Delete my account',
  },
  BlockedMembers: {
    apiPath: '/me/blocks',
    expectedText: MEMBER_NAME,
    emptyText: "You haven't blocked anyone",
    async setUp(app, user) {
      const member = await createSampleMember(app);
      await callApi(app, user, 'PUT', `/me/blocks/${member.id}`);
    },
  },
  ContentReview: {
    apiPath: '/me/moderation/post/:id',
    expectedText: BODY_TEXT,
    async setUp(app, user) {
      const post = await createSamplePost(app, user);
      const target = { targetType: 'post', targetId: post.id };
      await createTestReports(app, target);
      return target;
    },
  },
};
