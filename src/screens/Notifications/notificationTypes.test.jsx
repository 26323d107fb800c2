import englishBundle from '@dandali/common/locales/en/notificationTypes.json';
import frenchBundle from '@dandali/common/locales/fr/notificationTypes.json';
import {
  listCategoryTypes,
  NOTIFICATION_CATEGORIES,
} from '@dandali/common/notifications.js';
import { screen, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';
import { applyLanguage } from '../../locales';
import { createFakeDevice } from '../../test/fakeDevice';
import { renderApp } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { navigationRef } from '../../utils/navigation';
import { describeNotification } from './describeNotification';
import { NOTIFICATION_TYPES } from './notificationTypes';

const SCENARIO_TIMEOUT_MS = 180_000;
const UNRESOLVED_TEXT_PATTERN = /\{\{|notificationTypes\.|^ | [ .,]|“”/;
const REGISTERED_TYPES = Object.keys(NOTIFICATION_TYPES).sort();

const server = setUpTestServer();
let samples;

beforeAll(async () => {
  samples = await server.callFixture('createNotificationSamples');
}, SCENARIO_TIMEOUT_MS);

test('the app registers exactly the types that the server sends', () => {
  expect(samples.map(sample => sample.notification.type).sort()).toEqual(
    REGISTERED_TYPES,
  );
});

test('each type is in exactly one category', () => {
  expect(
    Object.keys(NOTIFICATION_CATEGORIES).flatMap(listCategoryTypes).sort(),
  ).toEqual(REGISTERED_TYPES);
});

describe.each([
  ['en', englishBundle],
  ['fr', frenchBundle],
])('language %s', (language, bundle) => {
  test('has text for exactly the registered types', () => {
    expect(Object.keys(bundle.notificationTypes).sort()).toEqual(
      REGISTERED_TYPES,
    );
  });

  test("fills every placeholder from the server's params", async () => {
    await applyLanguage(language);

    const texts = samples
      .map(sample => describeNotification(sample.notification))
      .flatMap(({ title, body }) => [title, body]);

    expect(texts.filter(text => UNRESOLVED_TEXT_PATTERN.test(text))).toEqual(
      [],
    );
  });
});

test.each(REGISTERED_TYPES)(
  '%s opens its target from a cold start',
  async type => {
    const { user, notification } = samples.find(
      sample => sample.notification.type === type,
    );

    await renderApp(server, {
      user,
      device: createFakeDevice({ launchNotification: notification }),
    });

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute().name).toBe(
        NOTIFICATION_TYPES[type].route,
      ),
    );
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Loading').length).toBe(0),
    );
    expect(screen.queryByText(i18next.t('states.notFound.title'))).toBeNull();
    expect(screen.queryByText(i18next.t('states.errorTitle'))).toBeNull();
  },
);
