import {
  createTestDirectThread,
  sendTestMessage,
} from '../fixtures/messaging.js';
import { createTestComment } from '../fixtures/posts.js';
import { createTestRoom } from '../fixtures/rooms.js';
import { callApi } from '../fixtures/server.js';
import {
  BODY_TEXT,
  CONTENT_TITLE,
  createSampleArticle,
  createSampleEvent,
  createSampleMember,
  createSampleMentor,
  createSamplePitch,
  createSamplePodcast,
  createSamplePost,
  MEMBER_NAME,
} from './sampleData.js';

/** `user` writes last, because opening a thread with an unread message would mark it as read. */
async function exchangeMessages(app, threadId, { member, user }) {
  await sendTestMessage(app, member, threadId, BODY_TEXT);
  await sendTestMessage(app, user, threadId, 'Congratulations!');
}

async function createConversation(app, user) {
  const member = await createSampleMember(app);
  const { threadId } = await createTestDirectThread(app, {
    sender: member,
    recipient: user,
  });
  await exchangeMessages(app, threadId, { member, user });
  return threadId;
}

async function createJoinedRoom(app, name, members) {
  const { room } = await createTestRoom(app, { name, memberCount: 0 });
  for (const member of members) {
    await callApi(app, member, 'PUT', `/rooms/${room.id}/membership`);
  }
  return room.id;
}

export const COMMUNITY_CASES = {
  SquareTab: {
    apiPath: '/posts',
    isRequestedAtStartup: true,
    expectedText: BODY_TEXT,
    emptyText: 'The Square is quiet',
    async setUp(app) {
      await createSamplePost(app);
    },
  },
  Post: {
    apiPath: '/posts/:id/comments',
    expectedText: 'Congratulations!',
    emptyText: 'No comments yet',
    async setUp(app, user) {
      const post = await createSamplePost(app);
      await createTestComment(app, post, { commenter: user });
      return { postId: post.id };
    },
    setUpEmpty: async app => ({ postId: (await createSamplePost(app)).id }),
  },
  Composer: { expectedText: 'Question' },
  PostEditor: {
    apiPath: '/posts/:id',
    expectedText: 'Save',
    setUp: async (app, user) => ({
      postId: (await createSamplePost(app, user)).id,
    }),
  },
  MemberPosts: {
    apiPath: '/posts',
    expectedText: BODY_TEXT,
    emptyText: 'Nothing here yet',
    async setUp(app, user) {
      await createSamplePost(app, user);
    },
  },
  CommunityTab: {
    apiPath: '/community',
    expectedText: CONTENT_TITLE,
    async setUp(app) {
      await createSampleEvent(app);
      await createSampleMentor(app);
      await createSamplePitch(app);
    },
  },
  Rooms: { apiPath: '/rooms', expectedText: 'Relocation' },
  Room: {
    apiPath: '/rooms/:id',
    expectedText: BODY_TEXT,
    emptyText: 'No messages yet',
    async setUp(app, user) {
      const member = await createSampleMember(app);
      const roomId = await createJoinedRoom(
        app,
        'Telecommunications and renewable energy',
        [member, user],
      );
      await exchangeMessages(app, roomId, { member, user });
      return { roomId };
    },
    setUpEmpty: async (app, user) => ({
      roomId: await createJoinedRoom(app, 'Beekeeping', [user]),
    }),
  },
  Messages: {
    apiPath: '/direct-threads',
    expectedText: MEMBER_NAME,
    emptyText: 'No conversations yet',
    async setUp(app, user) {
      await createConversation(app, user);
    },
  },
  DirectThread: {
    apiPath: '/threads/:id/messages',
    expectedText: BODY_TEXT,
    emptyText: 'No messages yet',
    setUp: async (app, user) => ({
      threadId: await createConversation(app, user),
    }),
    async setUpEmpty(app, user) {
      const { threadId } = await createTestDirectThread(app, { sender: user });
      return { threadId };
    },
  },
  Articles: {
    apiPath: '/contents',
    expectedText: CONTENT_TITLE,
    emptyText: 'No articles yet',
    async setUp(app) {
      await createSampleArticle(app);
    },
  },
  Article: {
    apiPath: '/contents/:id',
    expectedText: CONTENT_TITLE,
    setUp: async app => ({ contentId: (await createSampleArticle(app)).id }),
  },
  ArticleEditor: {
    apiPath: '/contents/:id',
    expectedText: 'Save',
    setUp: async (app, user) => ({
      contentId: (await createSampleArticle(app, user)).id,
    }),
  },
  Podcasts: {
    apiPath: '/contents',
    expectedText: CONTENT_TITLE,
    emptyText: 'No episodes yet',
    async setUp(app) {
      await createSamplePodcast(app);
    },
  },
  Podcast: {
    apiPath: '/contents/:id',
    expectedText: CONTENT_TITLE,
    setUp: async app => ({ contentId: (await createSamplePodcast(app)).id }),
  },
  PodcastEditor: {
    apiPath: '/contents/:id',
    expectedText: 'Save',
    setUp: async (app, user) => ({
      contentId: (await createSamplePodcast(app, user)).id,
    }),
  },
  Events: {
    apiPath: '/contents',
    expectedText: CONTENT_TITLE,
    emptyText: 'Nothing coming up',
    async setUp(app) {
      await createSampleEvent(app);
    },
  },
  Event: {
    apiPath: '/contents/:id',
    expectedText: CONTENT_TITLE,
    setUp: async app => ({ contentId: (await createSampleEvent(app)).id }),
  },
  EventEditor: {
    apiPath: '/contents/:id',
    expectedText: 'Save',
    setUp: async (app, user) => ({
      contentId: (await createSampleEvent(app, { host: user })).id,
    }),
  },
  EventAttendees: {
    apiPath: '/contents/:id/attendees',
    expectedText: MEMBER_NAME,
    emptyText: 'No RSVPs yet',
    async setUp(app, user) {
      const attendee = await createSampleMember(app);
      const event = await createSampleEvent(app, { host: user, attendee });
      return { contentId: event.id };
    },
    setUpEmpty: async (app, user) => ({
      contentId: (await createSampleEvent(app, { host: user })).id,
    }),
  },
};
