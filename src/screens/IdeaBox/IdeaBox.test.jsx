import { screen } from '@testing-library/react-native';
import { fillField, openScreen, pressButton } from '../../test/actions';
import { payAtCheckout } from '../../test/checkout';
import { dropNextResponse } from '../../test/network';
import {
  renderApp,
  renderAppForNewUser,
  restartApp,
  waitUntilStored,
} from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { PITCH_ROUTES } from '../../utils/routes/pitches';

const server = setUpTestServer();

/** Returns a live pitch that has raised $950 of $1,000 from one backer. */
async function createBackedPitch(title = 'Solar cold room for Kano') {
  const { pitch, founder } = await server.callFixture('createTestPitch', {
    title,
    goalMinor: 100000,
  });
  const { backer } = await server.callFixture('createTestBacking', pitch, {
    amountMinor: 95000,
  });
  return { pitch, founder, backer };
}

async function openBackingForm(country) {
  const { pitch } = await createBackedPitch();
  await renderAppForNewUser(server, { country });
  await openScreen(PITCH_ROUTES.detail, { pitchId: pitch.id });
  await pressButton('Back this idea');
}

async function openOwnPitch() {
  const { pitch, founder } = await createBackedPitch();
  await renderApp(server, { user: founder });
  await openScreen(PITCH_ROUTES.detail, { pitchId: pitch.id });
}

test('shows the progress and the days left on a pitch card', async () => {
  await createBackedPitch('Beehives for Sidama');
  await renderAppForNewUser(server);

  await openScreen(PITCH_ROUTES.ideaBox);

  expect(
    await screen.findByRole('button', { name: 'Beehives for Sidama' }),
  ).toHaveTextContent(/\$950 of \$1,000\d+ days left/);
});

test('acceptance 10: backing $950 of $1,000 with $100 shows $1,050 and Funded', async () => {
  await openBackingForm('US');

  await fillField('Amount', '100');
  await pressButton('Continue to payment');
  await payAtCheckout(server);
  await pressButton('Done');

  expect(await screen.findByText('$1,050')).toBeOnTheScreen();
  expect(screen.getByText('Funded')).toBeOnTheScreen();
});

test('shows what an amount in the currency of the backer adds to the pitch', async () => {
  await openBackingForm('NG');
  await screen.findByText('₦');

  await fillField('Amount', '15,500');

  expect(
    await screen.findByText('₦15,500 · adds $10 to the pitch'),
  ).toBeOnTheScreen();
});

test('shows an amount that the server rejects at its field', async () => {
  await openBackingForm('US');
  await fillField('Amount', '100001');

  await pressButton('Continue to payment');

  expect(
    await screen.findByText('One backing can be worth up to US$100,000.'),
  ).toBeOnTheScreen();
});

test('charges the new amount when it is changed after a lost reply', async () => {
  await openBackingForm('US');
  await fillField('Amount', '100');
  dropNextResponse('POST', /backings$/);
  await pressButton('Continue to payment');
  await screen.findByText('Retry');

  await fillField('Amount', '10');
  await pressButton('Retry');

  expect(
    await screen.findByRole('button', { name: 'Pay $10' }),
  ).toBeOnTheScreen();
});

test('finishes an unpaid backing from My backings', async () => {
  const { pitch } = await server.callFixture('createTestPitch');
  const { backer } = await server.callFixture('createUnpaidTestBacking', pitch);
  await renderApp(server, { user: backer });
  await openScreen(PITCH_ROUTES.myBackings);
  await pressButton('Awaiting payment');

  await pressButton('Finish paying');
  await payAtCheckout(server);
  await pressButton('Done');

  expect(await screen.findByText('$100 of $1,000')).toBeOnTheScreen();
});

test('a new founder saves a draft and publishes it', async () => {
  await renderAppForNewUser(server);
  await openScreen(PITCH_ROUTES.editor);
  await pressButton('Become a founder');
  await fillField('Title', 'Print school');
  await fillField('Summary', 'Screens and ink for twenty students.');
  await fillField('Goal', '900,000');
  await pressButton('Save draft and preview');

  await pressButton('Publish');
  await pressButton('Publish pitch');

  expect(await screen.findByText('Live')).toBeOnTheScreen();
  expect(screen.getByText('raised of ₦900,000')).toBeOnTheScreen();
});

test('restores an unsaved pitch after a restart', async () => {
  await renderAppForNewUser(server, { roles: ['founder'] });
  await openScreen(PITCH_ROUTES.editor);
  await fillField('Title', 'Print school');
  await waitUntilStored('Print school');

  await restartApp(server);
  await openScreen(PITCH_ROUTES.editor);

  expect(await screen.findByDisplayValue('Print school')).toBeOnTheScreen();
});

test('offers no goal field for a published pitch', async () => {
  await openOwnPitch();

  await pressButton('Options for Solar cold room for Kano');
  await pressButton('Edit pitch');

  expect(
    await screen.findByText(/^Backers rely on your goal/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Goal')).toBeNull();
});

test('shows the founder who backed the pitch', async () => {
  await openOwnPitch();

  await pressButton('Backers');

  expect(
    await screen.findByRole('button', { name: 'Grace Adjei' }),
  ).toHaveTextContent(/\$950/);
});

test('shows a posted update on the pitch', async () => {
  await openOwnPitch();
  await pressButton('Post update');
  await fillField("What's new?", 'The panels have arrived.');

  await pressButton('Post update');

  expect(await screen.findByText('The panels have arrived.')).toBeOnTheScreen();
});

test('states the refund before closing a pitch early', async () => {
  await openOwnPitch();
  await pressButton('Options for Solar cold room for Kano');
  await pressButton('Close pitch early');
  await screen.findByText(/^Your backer will be refunded/);

  await pressButton('Close pitch');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('shows the backing of a closed pitch as refunded', async () => {
  const { pitch, founder, backer } = await createBackedPitch();
  await server.callFixture(
    'callApi',
    founder,
    'POST',
    `/pitches/${pitch.id}/cancel`,
  );
  await renderApp(server, { user: backer });

  await openScreen(PITCH_ROUTES.myBackings);

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
});

test('discards a restored draft on confirmation', async () => {
  await renderAppForNewUser(server, { roles: ['founder'] });
  await openScreen(PITCH_ROUTES.editor);
  await fillField('Title', 'Print school');
  await waitUntilStored('Print school');
  await pressButton('Back');
  await openScreen(PITCH_ROUTES.editor);

  await pressButton('Start again');
  await pressButton('Discard');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('lets the founder delete an unpublished pitch', async () => {
  const { pitch, founder } = await server.callFixture('createTestDraftPitch');
  await renderApp(server, { user: founder });
  await openScreen(PITCH_ROUTES.detail, { pitchId: pitch.id });
  await pressButton(`Options for ${pitch.title}`);

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(await screen.findByText('Draft deleted')).toBeOnTheScreen();
});

test('lets the founder delete an update', async () => {
  const { pitch, founder } = await server.callFixture('createTestPitch');
  await server.callFixture(
    'callApi',
    founder,
    'POST',
    `/pitches/${pitch.id}/updates`,
    { body: 'The panels have arrived.' },
  );
  await renderApp(server, { user: founder });
  await openScreen(PITCH_ROUTES.updates, { pitchId: pitch.id });
  await pressButton("Options for Founder's update");

  await pressButton('Delete update');
  await pressButton('Delete');

  expect(await screen.findByText('No updates yet')).toBeOnTheScreen();
});
