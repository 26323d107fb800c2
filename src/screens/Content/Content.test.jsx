import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  fillField,
  openScreen,
  pickDate,
  pressButton,
  pressControl,
  selectTab,
} from '../../test/actions';
import { createFakeDevice } from '../../test/fakeDevice';
import { pauseNextResponse } from '../../test/network';
import {
  renderApp,
  renderAppForNewUser,
  restartApp,
  waitUntilStored,
} from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { CONTENT_ROUTES } from '../../utils/routes/content';

const server = setUpTestServer();

describe('articles', () => {
  async function writeArticle() {
    await renderAppForNewUser(server);
    await openScreen(CONTENT_ROUTES.articleEditor);
    await fillField(
      'Article text',
      '<h2>Cartons</h2><p>Freight is charged by size.</p>',
    );
    await fillField('Title', 'My first export');
  }

  test('publishing an article opens it in the reader', async () => {
    await writeArticle();

    await pressButton('Publish');

    expect(
      await screen.findByText('Freight is charged by size.'),
    ).toBeOnTheScreen();
  });

  test('a draft survives a restart without a connection', async () => {
    await writeArticle();
    await waitUntilStored('My first export');

    await restartApp(server, { isOnline: false });
    await openScreen(CONTENT_ROUTES.articleEditor);

    expect(
      await screen.findByDisplayValue(/Freight is charged by size/),
    ).toBeOnTheScreen();
  });

  test('a link typed without its scheme is inserted as HTTPS', async () => {
    await writeArticle();
    await pressButton('Add a link');
    await fillField('Web address', 'example.com/sheet');

    await pressButton('Add');

    await waitFor(() =>
      expect(screen.getByLabelText('Article text')).toHaveProp(
        'insertedUrl',
        'https://example.com/sheet',
      ),
    );
  });

  test('a link in the reader opens in the browser', async () => {
    const { article } = await server.callFixture('createTestArticle', {
      body: '<p><a href="https://example.com/sheet">Costing sheet</a></p>',
    });
    await renderAppForNewUser(server);
    await openScreen(CONTENT_ROUTES.article, { contentId: article.id });
    Linking.openURL.mockResolvedValueOnce();

    await pressControl('link', 'Costing sheet');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/sheet');
  });

  async function openOwnArticleMenu() {
    const { author } = await server.callFixture('createTestArticle', {
      title: 'Logo prices',
    });
    await renderApp(server, { user: author });
    await openScreen(CONTENT_ROUTES.articles);
    await selectTab('My articles');
    await pressButton('Logo prices');
    await pressButton('Options for Logo prices');
  }

  test('an edit shows in the reader', async () => {
    await openOwnArticleMenu();
    await pressButton('Edit');
    await fillField('Article text', '<p>Charge for the value.</p>');

    await pressButton('Save');

    expect(await screen.findByText('Charge for the value.')).toBeOnTheScreen();
  });

  test('a deleted article leaves the list', async () => {
    await openOwnArticleMenu();
    await pressButton('Delete');
    await screen.findByText('Delete this article?');

    await pressButton('Delete');

    expect(
      await screen.findByText("You haven't written one yet"),
    ).toBeOnTheScreen();
  });
});

describe('events', () => {
  async function attendEvent() {
    const { event, host } = await server.callFixture('createTestEvent', {
      startsAt: new Date(2099, 4, 12, 18, 0),
    });
    const { device } = await renderAppForNewUser(server);
    await openScreen(CONTENT_ROUTES.event, { contentId: event.id });
    await pressButton("RSVP: I'm going");
    return { event, host, device };
  }

  function waitForReminders(device, expectedCount) {
    return waitFor(() => {
      const [reminders] =
        device.notifications.replaceScheduledNotifications.mock.lastCall;
      expect(reminders).toHaveLength(expectedCount);
      return reminders;
    });
  }

  async function fillEventForm(startTime) {
    await renderAppForNewUser(server);
    await openScreen(CONTENT_ROUTES.eventEditor);
    await fillField('Title', 'Market day');
    await fillField('Venue', 'Osu, Accra');
    await pickDate('Start date', startTime);
    await pickDate('Start time', startTime);
  }

  test('a published event shows the picked time', async () => {
    await fillEventForm(new Date(2099, 4, 12, 9, 30));

    await pressButton('Publish');

    expect(
      await screen.findByText('09:30 to 10:30, your time'),
    ).toBeOnTheScreen();
  });

  test('a start in the past is rejected at its field', async () => {
    await fillEventForm(new Date(2020, 4, 12, 9, 30));

    await pressButton('Publish');

    expect(
      await screen.findByText("Choose a time that hasn't passed yet."),
    ).toBeOnTheScreen();
  });

  test('an RSVP reveals the online link', async () => {
    await attendEvent();

    expect(
      await screen.findByText('https://meet.example.com/portfolio'),
    ).toBeOnTheScreen();
  });

  test('a cancelled RSVP hides the online link again', async () => {
    await attendEvent();

    await pressButton("Can't go?");
    await pressButton('Cancel my RSVP');

    await screen.findByRole('button', { name: "RSVP: I'm going" });
    expect(screen.queryByText('https://meet.example.com/portfolio')).toBeNull();
  });

  test('an RSVP schedules a reminder an hour before the start', async () => {
    const { device } = await attendEvent();

    expect(await waitForReminders(device, 1)).toMatchObject([
      {
        body: '“Portfolio night” starts at 18:00.',
        timestampMs: new Date(2099, 4, 12, 17, 0).getTime(),
      },
    ]);
  });

  test('an RSVP during the first fetch of the reminders schedules one', async () => {
    const pausedResponse = pauseNextResponse('GET', /^\/me\/reminders$/);
    const { device } = await attendEvent();
    await screen.findByText("You're on the list");

    const resumeResponse = await pausedResponse;
    resumeResponse();

    expect(await waitForReminders(device, 1)).toMatchObject([
      { body: '“Portfolio night” starts at 18:00.' },
    ]);
  });

  test('a reminder is scheduled once the member allows notifications in the settings', async () => {
    const user = await server.callFixture('createTestUser');
    await server.callFixture('createTestEvent', { attendee: user });
    const device = createFakeDevice();
    device.permissions.checkPermission.mockResolvedValue(false);
    await renderApp(server, { user, device });
    await waitUntilStored('event_reminder');

    await act(async () => focusManager.setFocused(false));
    device.permissions.checkPermission.mockResolvedValue(true);
    await act(async () => focusManager.setFocused(true));

    expect(await waitForReminders(device, 1)).toMatchObject([
      { title: 'Starting soon' },
    ]);
  });

  test('tapping a reminder opens its event', async () => {
    const { device } = await attendEvent();
    const [reminder] = await waitForReminders(device, 1);
    await pressButton('Back');

    await device.pressNotification(reminder.payload);

    expect(await screen.findByText("You're on the list")).toBeOnTheScreen();
  });

  test('the reminder is cancelled when the host deletes the event', async () => {
    const { event, host, device } = await attendEvent();
    await waitForReminders(device, 1);

    await server.callFixture(
      'callApi',
      host,
      'DELETE',
      `/contents/${event.id}`,
    );

    expect(await waitForReminders(device, 0)).toEqual([]);
  });
});
