import { readAudioSample } from '@dandali/dev/testing/fixtures/content.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  fillField,
  getControl,
  getText,
  openScreen,
  pickFiles,
  pressButton,
} from '../support/actions.js';
import { expect, test } from '../support/test.js';

test('one member publishes an article, a podcast and an event, and another reads, listens and RSVPs', async ({
  app,
  openApp,
}) => {
  const authorPage = await openApp(await createTestUser(app));
  const memberPage = await openApp(
    await createTestUser(app, { name: 'Tunde Bakare' }),
  );

  await test.step('article', async () => {
    await openScreen(authorPage, 'Articles');
    await pressButton(authorPage, 'Write an article');
    await fillField(authorPage, 'Title', 'Escaping HTML');
    await fillField(authorPage, 'Article text', 'Never trust <script> tags');
    await pressButton(authorPage, 'Heading');
    await pressButton(authorPage, 'Publish');
    await getText(authorPage, 'Your article is published').waitFor();

    await openScreen(memberPage, 'Articles');
    await pressButton(memberPage, /Escaping HTML/);

    await expect(
      getControl(memberPage, 'heading', 'Never trust <script> tags'),
    ).toBeVisible();
  });

  await test.step('podcast', async () => {
    await openScreen(authorPage, 'Podcasts');
    await pressButton(authorPage, 'Upload an episode');
    await pickFiles(authorPage, 'Choose an audio file', {
      name: 'episode.mp3',
      mimeType: 'audio/mpeg',
      buffer: await readAudioSample(),
    });
    await fillField(authorPage, 'Title', 'Episode one');
    await getText(authorPage, '1 min · 30 KB').waitFor();
    await pressButton(authorPage, 'Publish');
    await getText(authorPage, 'Your episode is published').waitFor();

    await openScreen(memberPage, 'Podcasts');
    await pressButton(memberPage, /^Episode one/);
    await getControl(memberPage, 'button', 'Speed').waitFor();
    await pressButton(memberPage, 'Play Episode one');

    await expect(getText(memberPage, /^0:(0[2-9]|1\d)$/)).toBeVisible();
  });

  await test.step('event', async () => {
    await openScreen(authorPage, 'Events');
    await pressButton(authorPage, 'Host an event');
    await fillField(authorPage, 'Title', 'Code clinic');
    await fillField(authorPage, 'Online link', 'meet.example.com/clinic');
    await pressButton(authorPage, 'Publish');
    await getText(authorPage, 'Your event is published').waitFor();

    await openScreen(memberPage, 'Events');
    await pressButton(memberPage, /Code clinic/);
    await pressButton(memberPage, "RSVP: I'm going");
    await getText(memberPage, 'https://meet.example.com/clinic').waitFor();
    await pressButton(authorPage, 'See the guest list');

    await expect(getText(authorPage, 'Tunde Bakare')).toBeVisible();
  });
});
