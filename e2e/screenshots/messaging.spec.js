import {
  createTestDirectThread,
  sendNumberedMessages,
  sendTestMessage,
} from '@dandali/dev/testing/fixtures/messaging.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  fillField,
  getText,
  openScreen,
  pressButton,
} from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'jobs messages rooms' });

async function getRoomId(user, name) {
  const { items } = (await user.client.get('/rooms')).json();
  return items.find(room => room.name === name).id;
}

test('room list and preview', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Rooms');
  await captureScreen(page, 'rooms/list');
  await pressButton(page, /Beginners welcome/);
  await captureScreen(page, 'rooms/preview');
});

test('room thread', async ({ members, openApp }) => {
  const roomId = await getRoomId(members.amara, 'Relocation');
  const page = await openApp(members.amara);
  await openScreen(page, 'Room', { roomId });
  await captureScreen(page, 'rooms/room');
  await getText(page, 'Yes, in my second week.').click({ delay: 800 });
  await captureScreen(page, 'rooms/message-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Options for Relocation');
  await captureScreen(page, 'rooms/menu');
  await pressButton(page, 'About this room');
  await getText(page, 'Good to know').waitFor();
  await captureScreen(page, 'rooms/about');
});

test('room history and placeholders', async ({ app, members, openApp }) => {
  const { tunde, nakato, marie } = members;
  const roomId = await getRoomId(tunde, 'Scholarships');
  await sendNumberedMessages(app, {
    threadId: roomId,
    senders: [nakato, marie, tunde],
    lastNumber: 70,
  });
  await tunde.client.put(`/me/blocks/${nakato.id}`);
  const page = await openApp(tunde);
  await openScreen(page, 'Room', { roomId });
  await getText(page, marie.name).hover();
  await page.mouse.wheel(0, -700);
  await captureScreen(page, 'rooms/history');
});

test('room post before joining', async ({ app, members, openApp }) => {
  const roomId = await getRoomId(members.amara, 'Relocation');
  const { post } = await createTestPost(app, { author: members.amara, roomId });
  const page = await openApp(await createTestUser(app));
  await openScreen(page, 'Post', { postId: post.id });
  await getText(page, 'This post is in Relocation').waitFor();
  await captureScreen(page, 'rooms/post-before-joining');
});

test('room editor', async ({ members, openApp }) => {
  const page = await openApp(members.staff);
  await openScreen(page, 'Rooms');
  await pressButton(page, 'Add a room');
  await fillField(page, 'Name', 'Tech');
  await fillField(page, 'Topic', 'Phones, repairs and spare parts.');
  await pressButton(page, 'Save');
  await getText(page, 'Another room has this name.').waitFor();
  await captureScreen(page, 'rooms/editor');
});

test('message list and direct thread', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Messages');
  await captureScreen(page, 'messages/list');
  await pressButton(page, /Idrissa Diallo/);
  await fillField(page, 'Write a message', 'Thursday works for me.');
  await captureScreen(page, 'messages/thread');
});

test('empty, failed and closed direct thread', async ({
  app,
  members,
  openApp,
}) => {
  const sender = await createTestUser(app);
  const { threadId } = await createTestDirectThread(app, {
    sender,
    recipient: members.baraka,
  });
  const page = await openApp(sender);
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
  await openScreen(page, 'Messages');
  await captureScreen(page, 'messages/list-empty');
  await openScreen(page, 'DirectThread', { threadId });
  await captureScreen(page, 'messages/thread-empty');

  await page.route('**/messages', route => route.abort());
  await fillField(
    page,
    'Write a message',
    'Is the teak stool still available?',
  );
  await pressButton(page, 'Send');
  await getText(page, 'Not sent').waitFor();
  await getText(page, 'Reconnecting').waitFor();
  await captureScreen(page, 'messages/thread-failed');

  await page.unrouteAll();
  await sendTestMessage(app, members.baraka, threadId);
  await pressButton(page, 'Discard');
  await getText(page, 'Discard this message?').waitFor();
  await pressButton(page, 'Discard');
  await pressButton(page, 'Options for Baraka Mwakyusa');
  await pressButton(page, /^Block Baraka/);
  await pressButton(page, 'Block');
  await getText(page, "You can't contact this member.").waitFor();
  await captureScreen(page, 'messages/thread-closed');
});
