import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { test } from 'node:test';
import {
  createTestDirectThread,
  sendTestMessage,
} from '@dandali/dev/testing/fixtures/messaging.js';
import {
  sendTestNotification,
  setNotificationChannels,
} from '@dandali/dev/testing/fixtures/notifications.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { MINUTE_MS } from '../../lib/time.js';
import { emailUnreadNotifications } from './emails.js';
import { sendUnreadNotificationSms } from './sms.js';

const app = await createSharedTestApp();

async function createNotifiedUser(notification, userOptions) {
  const user = await createTestUser(app, userOptions);
  await sendTestNotification(app, user, notification);
  return user;
}

function runEmailTask({ afterMinutes = 10 } = {}) {
  app.context.clock.advanceTime(afterMinutes * MINUTE_MS);
  return emailUnreadNotifications(app.context);
}

function listEmails(user) {
  return app.inbox.messages.filter(message => message.to === user.email);
}

async function runFailingEmailTask(testContext, errorFields) {
  const { mock } = testContext.mock.method(app.context.mailer, 'sendMail', () =>
    Promise.reject(Object.assign(new Error('SMTP failure'), errorFields)),
  );
  await runEmailTask();
  mock.restore();
}

async function createNotifiedPhoneUser(columns) {
  const user = await createNotifiedUser();
  const phone = `+234803${randomInt(1_000_000, 10_000_000)}`;
  await app.context
    .db('users')
    .where({ id: user.id })
    .update({ email: null, phone, ...columns });
  return { ...user, phone };
}

function runSmsTask({ afterMinutes = 10 } = {}) {
  app.context.clock.advanceTime(afterMinutes * MINUTE_MS);
  return sendUnreadNotificationSms(app.context);
}

function listSmsTexts(user) {
  return app.inbox.messages
    .filter(message => message.to === user.phone)
    .map(message => message.text);
}

test('emails an important notification that is unread after ten minutes', async () => {
  const user = await createNotifiedUser();

  await runEmailTask();

  const [email] = listEmails(user);
  assert.equal(email.subject, "Dandali: You're shortlisted");
  assert.match(email.text, /Kijani Labs shortlisted you for Product Designer/);
});

test('sends no email after nine minutes', async () => {
  const user = await createNotifiedUser();

  await runEmailTask({ afterMinutes: 9 });

  assert.deepEqual(listEmails(user), []);
});

test('sends one email across concurrent and repeated runs', async () => {
  const user = await createNotifiedUser();

  await Promise.all([runEmailTask(), runEmailTask()]);
  await runEmailTask();

  assert.equal(listEmails(user).length, 1);
});

test('emails an unread private message without its text', async () => {
  const { threadId, sender, recipient } = await createTestDirectThread(app);
  await sendTestMessage(app, sender, threadId, 'My account is 0040000017');

  await runEmailTask();

  const [{ text }] = listEmails(recipient);
  assert.match(text, /Kofi Mensah wrote to you/);
  assert.doesNotMatch(text, /0040000017/);
});

test('lists ten notifications in one email and counts the rest', async () => {
  const user = await createTestUser(app);
  for (let index = 0; index < 12; index++) {
    await sendTestNotification(app, user);
  }

  await runEmailTask();

  const [email] = listEmails(user);
  assert.equal(email.subject, "Dandali: 12 updates you haven't seen");
  assert.match(email.text, /There are 2 more in the app/);
});

test("writes the email in the member's language", async () => {
  const user = await createNotifiedUser({ type: 'device_signed_in' });
  await app.context
    .db('users')
    .where({ id: user.id })
    .update({ language: 'fr' });

  await runEmailTask();

  assert.match(
    listEmails(user)[0].text,
    /^Bonjour Amina Bello,\n\nNouvelle connexion à votre compte/,
  );
});

test("keeps markup and template syntax in members' text as plain text", async testContext => {
  const jobTitle = '<b>R&D</b> {{companyName}} $t(notificationEmail.action)';
  const user = await createNotifiedUser({
    params: { companyName: 'Kijani Labs', jobTitle },
  });
  const { mock } = testContext.mock.method(app.context.mailer, 'sendMail');

  await runEmailTask();

  assert.ok(listEmails(user)[0].text.includes(jobTitle));
  assert.equal(mock.calls.at(-1).arguments[0].html, undefined);
});

const EMAIL_SUPPRESSORS = {
  'has read the notification': user => user.client.post('/notifications/read'),
  'has disabled email for the category': user =>
    setNotificationChannels(app, user, 'applications', { email: false }),
  'is deleted': user =>
    app.context
      .db('users')
      .where({ id: user.id })
      .update({ deletedAt: new Date() }),
};

for (const [condition, suppressEmail] of Object.entries(EMAIL_SUPPRESSORS)) {
  test(`sends no email to a member who ${condition}`, async () => {
    const user = await createNotifiedUser();
    await suppressEmail(user);

    await runEmailTask();

    assert.deepEqual(listEmails(user), []);
  });
}

test('continues past a member who has no email address', async () => {
  await createNotifiedPhoneUser();
  const user = await createNotifiedUser();

  await runEmailTask();

  assert.equal(listEmails(user).length, 1);
});

test('sends no email for a type that is not important', async () => {
  const user = await createNotifiedUser({ type: 'application_viewed' });

  await runEmailTask();

  assert.deepEqual(listEmails(user), []);
});

test('sends no email for a notification older than one day', async () => {
  const user = await createNotifiedUser();

  await runEmailTask({ afterMinutes: 24 * 60 + 1 });

  assert.deepEqual(listEmails(user), []);
});

test('retries an email after an SMTP connection failure', async testContext => {
  const user = await createNotifiedUser();
  await runFailingEmailTask(testContext, { code: 'ECONNECTION' });

  await runEmailTask();

  assert.equal(listEmails(user).length, 1);
});

test('does not retry an email whose recipient is permanently rejected', async testContext => {
  const user = await createNotifiedUser();
  await runFailingEmailTask(testContext, {
    code: 'EENVELOPE',
    responseCode: 550,
  });

  await runEmailTask();

  assert.deepEqual(listEmails(user), []);
});

test('sends an SMS to a member who has no email address', async () => {
  const user = await createNotifiedPhoneUser();

  await runEmailTask();
  await runSmsTask({ afterMinutes: 0 });

  assert.deepEqual(listSmsTexts(user), [
    'Dandali has an update about an application. Open the app and tap the bell to read it.',
  ]);
});

test("writes the SMS in the member's language", async () => {
  const user = await createNotifiedPhoneUser({ language: 'fr' });

  await runSmsTask();

  assert.deepEqual(listSmsTexts(user), [
    'Une notification concerne une candidature. Ouvrez Dandali et touchez la cloche pour la lire.',
  ]);
});

test('sends one SMS across concurrent runs', async () => {
  const user = await createNotifiedPhoneUser();

  await Promise.all([runSmsTask(), runSmsTask()]);

  assert.equal(listSmsTexts(user).length, 1);
});

test('sends no second SMS within six hours', async () => {
  const user = await createNotifiedPhoneUser();
  await runSmsTask();
  await sendTestNotification(app, user);

  await runSmsTask({ afterMinutes: 359 });

  assert.equal(listSmsTexts(user).length, 1);
});

test('covers the notifications of the last six hours in the next SMS', async () => {
  const user = await createNotifiedPhoneUser();
  await runSmsTask();
  await sendTestNotification(app, user);
  await sendTestNotification(app, user);

  await runSmsTask({ afterMinutes: 360 });

  assert.equal(
    listSmsTexts(user)[1],
    'Dandali has 2 updates for you, including one about an application. Open the app and tap the bell to read them.',
  );
});

test('sends no SMS for a category whose SMS channel is off', async () => {
  const user = await createNotifiedPhoneUser();
  await setNotificationChannels(app, user, 'applications', { sms: false });

  await runSmsTask();

  assert.deepEqual(listSmsTexts(user), []);
});

test('retries a failed SMS after six hours', async testContext => {
  const user = await createNotifiedPhoneUser();
  const { mock } = testContext.mock.method(
    app.context.smsSender,
    'sendSms',
    () => Promise.reject(new Error('SMS provider failure')),
  );
  await runSmsTask();
  mock.restore();

  await runSmsTask({ afterMinutes: 360 });

  assert.equal(mock.calls[0].arguments[0].to, user.phone);
  assert.equal(listSmsTexts(user).length, 1);
});
