import { readAudioSample } from '@dandali/dev/testing/fixtures/content.js';
import {
  fillField,
  getControl,
  getText,
  openScreen,
  pickFiles,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'content' });

async function pickAudio(page, name, buffer) {
  await pickFiles(page, 'Choose an audio file', {
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
}

test('articles', async ({ members, openApp }) => {
  const page = await openApp(members.nakato);
  await openScreen(page, 'Articles');
  await captureScreen(page, 'content/articles');
  await pressButton(page, /first export order/);
  await captureScreen(page, 'content/article');
  await getText(page, 'The costs I forgot').evaluate(element =>
    element.scrollIntoView(),
  );
  await captureScreen(page, 'content/article-body');
  await getText(page, 'Basket weaver').scrollIntoViewIfNeeded();
  await captureScreen(page, 'content/article-end');
  await pressButton(page, 'Back');
  await selectTab(page, 'My articles');
  await captureScreen(page, 'content/articles-empty');
  await getControl(page, 'searchbox', 'Search articles').fill('astronaut');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'content/no-results');
});

test('article editor', async ({ members, openApp }) => {
  const page = await openApp(members.fuseina);
  await openScreen(page, 'Articles');
  await pressButton(page, 'Write an article');
  await captureScreen(page, 'content/article-editor');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'content/article-editor-errors');
  await fillField(page, 'Title', 'Dyeing straw in the rainy season');
  await fillField(page, 'Article text', 'Start before sunrise.');
  await pressButton(page, 'Back');
  await pressButton(page, 'Write an article');
  await captureScreen(page, 'content/article-draft');
  await pressButton(page, 'Back');
  await pressButton(page, /first export order/);
  await pressButton(page, /^Options for What/);
  await captureScreen(page, 'content/menu');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'content/article-edit');
  await pressButton(page, 'Add a link');
  await captureScreen(page, 'content/article-link');
});

test('podcasts', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Podcasts');
  await captureScreen(page, 'content/podcasts');
  await pressButton(page, 'Play Pricing your first project');
  await pressButton(page, /^Open the player/);
  await getControl(page, 'slider', 'Position in the episode').click({
    position: { x: 85, y: 20 },
  });
  await captureScreen(page, 'content/podcast');
  await pressButton(page, 'Speed');
  await captureScreen(page, 'content/podcast-speed');
  await getControl(page, 'radio', '1.25×').click();
  await pressButton(page, 'Back');
  await captureScreen(page, 'content/podcasts-playing');
  await selectTab(page, 'My episodes');
  await captureScreen(page, 'content/podcasts-empty');
  await pressButton(page, 'Back');
  await selectTab(page, 'Me');
  await captureScreen(page, 'content/mini-player');

  await page.route('**/media/audio/*', route => route.fulfill({ status: 500 }));
  await openScreen(page, 'Podcasts');
  await pressButton(page, /^Play Five clauses/);
  await captureScreen(page, 'content/mini-player-error');
  await pressButton(page, /^Open the player/);
  await captureScreen(page, 'content/podcast-playback-error');
});

test('podcast editor', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'PodcastEditor');
  await captureScreen(page, 'content/podcast-editor');
  await pickAudio(page, 'Voice note.ogg', await readAudioSample('opus.ogg'));
  await getText(page, 'Opus').waitFor();
  await captureScreen(page, 'content/podcast-editor-rejected');

  await page.route('**/media?kind=audio', () => {}, { times: 1 });
  await pickAudio(page, 'Episode 1.mp3', await readAudioSample());
  await captureScreen(page, 'content/podcast-editor-uploading');
  await pressButton(page, 'Cancel upload');
  await pickAudio(page, 'Episode 1.mp3', await readAudioSample());
  await fillField(page, 'Title', 'Designing for one hand');
  await getText(page, '1 min · 30 KB').waitFor();
  await captureScreen(page, 'content/podcast-editor-filled');
});

test('events', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Events');
  await captureScreen(page, 'content/events');
  await pressButton(page, /freight forwarder/);
  await captureScreen(page, 'content/event');
  await pressButton(page, 'Back');
  await pressButton(page, /Portfolio night/);
  await captureScreen(page, 'content/event-going');
  await pressButton(page, 'Back');
  await selectTab(page, 'Past');
  await captureScreen(page, 'content/events-past');
  await pressButton(page, /Spreadsheets/);
  await captureScreen(page, 'content/event-ended');
});

test('event host', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Events');
  await pressButton(page, 'Host an event');
  await captureScreen(page, 'content/event-editor');
  await pressButton(page, 'Publish');
  await getControl(page, 'textbox', 'Online link').scrollIntoViewIfNeeded();
  await captureScreen(page, 'content/event-editor-errors');
  await pressButton(page, 'Back');
  await selectTab(page, 'My events');
  await pressButton(page, /breakfast/);
  await captureScreen(page, 'content/event-own');
  await pressButton(page, 'See the guest list');
  await captureScreen(page, 'content/attendees');
  await pressButton(page, 'Back');
  await pressButton(page, /^Options for Lagos/);
  await pressButton(page, 'Edit');
  await captureScreen(page, 'content/event-edit');
  await pressButton(page, 'Back');
  await pressButton(page, /^Options for Lagos/);
  await pressButton(page, 'Delete');
  await getText(page, 'Delete this event?').waitFor();
  await captureScreen(page, 'content/event-delete');
});
