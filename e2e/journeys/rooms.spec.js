import { sendNumberedMessages } from '@dandali/dev/testing/fixtures/messaging.js';
import { createTestRoom } from '@dandali/dev/testing/fixtures/rooms.js';
import {
  fillField,
  getText,
  openScreen,
  pressButton,
} from '../support/actions.js';
import { expect, test } from '../support/test.js';

// As a substring, "Message 20" also matches "Message 2" followed by a time such as "01:30".
function getNumberedMessage(page, number) {
  return page.getByText(`Message ${number}`, { exact: true });
}

test('a member who was offline catches up on a room and replies', async ({
  app,
  openApp,
}) => {
  const { room, members } = await createTestRoom(app, { name: 'Solar' });
  await sendNumberedMessages(app, {
    threadId: room.id,
    senders: [members[0]],
    lastNumber: 40,
  });
  const senderPage = await openApp(members[0]);
  const page = await openApp(members[1]);
  await openScreen(senderPage, 'Room', { roomId: room.id });
  await openScreen(page, 'Room', { roomId: room.id });
  await expect(getNumberedMessage(page, 40)).toBeInViewport();

  await page.context().setOffline(true);
  await getText(page, "You're offline.").waitFor();
  await fillField(senderPage, 'Write a message', 'Who stocks 200 W panels?');
  await pressButton(senderPage, 'Send');
  await page.context().setOffline(false);
  await expect(getText(page, 'Who stocks 200 W panels?')).toBeInViewport();
  await fillField(page, 'Write a message', 'I have six in Kumasi.');
  await pressButton(page, 'Send');

  await expect(getText(senderPage, 'I have six in Kumasi.')).toBeInViewport();
});

test('the last message stays in view when the composer grows', async ({
  app,
  openApp,
}) => {
  const { room, members } = await createTestRoom(app, { name: 'Textiles' });
  await sendNumberedMessages(app, {
    threadId: room.id,
    senders: [members[0]],
    lastNumber: 20,
  });
  const page = await openApp(members[1]);
  await openScreen(page, 'Room', { roomId: room.id });
  await expect(getNumberedMessage(page, 20)).toBeInViewport({ ratio: 1 });
  // FlashList follows the first resize by itself, so the offline banner causes that one.
  await page.context().setOffline(true);
  await getText(page, "You're offline.").waitFor();
  await page.context().setOffline(false);
  await getText(page, "You're offline.").waitFor({ state: 'hidden' });
  await getText(page, 'Reconnecting').waitFor({ state: 'hidden' });

  await fillField(page, 'Write a message', 'Adire\nKente\nBogolan\nKitenge');

  await expect(getNumberedMessage(page, 20)).toBeInViewport({ ratio: 1 });
});
