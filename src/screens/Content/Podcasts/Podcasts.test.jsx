import { readFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createPickedFile } from '../../../test/files';
import { failNextRequest } from '../../../test/network';
import {
  renderApp,
  renderAppForNewUser,
  restartApp,
} from '../../../test/renderApp';
import { setUpTestServer } from '../../../test/testServer';
import { CONTENT_ROUTES } from '../../../utils/routes/content';

const server = setUpTestServer();

describe('publishing', () => {
  function createPickedAudio(fileName) {
    return createPickedFile(
      fileName,
      readFileSync(require.resolve(`@dandali/dev/testing/audio/${fileName}`)),
    );
  }

  async function attachFile(file) {
    const { device } = await renderAppForNewUser(server);
    device.documentPicker.pickFile.mockResolvedValue(file);
    await openScreen(CONTENT_ROUTES.podcastEditor);
    await fillField('Title', 'Episode one');
    await pressButton('Choose an audio file');
  }

  test('publishing an MP3 opens its player', async () => {
    await attachFile(createPickedAudio('speech.mp3'));

    await pressButton('Publish');

    expect(
      await screen.findByRole('button', { name: 'Play Episode one' }),
    ).toBeOnTheScreen();
  });

  test('an unsupported codec is named and the form keeps its text', async () => {
    await attachFile(createPickedAudio('opus.ogg'));

    expect(
      await screen.findByText(/can't play this Opus file/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Episode one')).toBeOnTheScreen();
  });

  test('an oversized file is rejected before it is sent', async () => {
    await attachFile({ name: 'long.mp3', size: 101 * 1024 * 1024 });

    expect(
      await screen.findByText(
        'This file is over 100 MB. Choose a smaller one.',
      ),
    ).toBeOnTheScreen();
  });

  test('a failed upload can be retried', async () => {
    failNextRequest('POST', /^\/media$/);
    await attachFile(createPickedAudio('speech.mp3'));

    await pressButton('Retry upload');

    expect(await screen.findByText('1 min · 30 KB')).toBeOnTheScreen();
  });
});

describe('playback', () => {
  function getAudioPlayer() {
    return screen.getByTestId('audio-player');
  }

  async function playEpisode(podcast) {
    await openScreen(CONTENT_ROUTES.podcast, { contentId: podcast.id });
    await pressButton('Play Pricing your first project');
  }

  async function listenUntil(positionSeconds) {
    const { podcast } = await server.callFixture('createTestPodcast');
    await renderAppForNewUser(server);
    await playEpisode(podcast);
    fireEvent(getAudioPlayer(), 'progress', positionSeconds);
    return podcast;
  }

  test('the audio adapter is not read at start-up', async () => {
    const readAdapter = jest.fn();
    const device = Object.defineProperty(createFakeDevice(), 'AudioPlayer', {
      get: readAdapter,
      enumerable: false,
    });

    await renderApp(server, {
      user: await server.callFixture('createTestUser'),
      device,
    });

    expect(readAdapter).not.toHaveBeenCalled();
  });

  test.each([
    ['Forward 30 seconds', 40],
    ['Back 15 seconds', 0],
  ])('"%s" at 0:10 seeks to %d seconds', async (label, expectedSeconds) => {
    await listenUntil(10);

    await pressButton(label);

    expect(getAudioPlayer()).toHaveProp('seekSeconds', expectedSeconds);
  });

  test('the chosen speed reaches the player', async () => {
    await listenUntil(10);
    await pressButton('Speed');

    await pressControl('radio', '1.5×');

    expect(getAudioPlayer()).toHaveProp('rate', 1.5);
  });

  test('the mini player shows the remaining time above the tabs', async () => {
    await listenUntil(120);

    await pressButton('Back');

    expect(await screen.findByText('3 min left')).toBeOnTheScreen();
  });

  test('closing the mini player unmounts the audio player', async () => {
    await listenUntil(120);
    await pressButton('Back');

    await pressButton('Close the player');

    expect(screen.queryByTestId('audio-player')).toBeNull();
  });

  test('an episode resumes after a restart', async () => {
    const podcast = await listenUntil(95);
    await restartApp(server);

    await playEpisode(podcast);

    expect(getAudioPlayer().props.source.startSeconds).toBe(95);
  });

  test.each([
    ['error', 95],
    ['end', 0],
  ])(
    'Play after an %s event starts at %d seconds',
    async (eventName, expectedSeconds) => {
      await listenUntil(95);
      fireEvent(getAudioPlayer(), eventName);

      await pressButton('Play Pricing your first project');

      expect(getAudioPlayer().props.source.startSeconds).toBe(expectedSeconds);
    },
  );
});
