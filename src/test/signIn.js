import { screen } from '@testing-library/react-native';
import { fillField, pickDate, pressButton, selectTab } from './actions';

export async function requestEmailCode(email, referralCode) {
  await selectTab('Email');
  await fillField('Email address', email);
  if (referralCode) {
    await pressButton('I have a referral code');
    await fillField('Referral code', referralCode);
  }
  await pressButton('Send code');
}

export async function readSignInCode(server, destination) {
  await screen.findByText('Enter your code');
  return server.callFixture('getSignInCode', destination);
}

export async function signInByEmail(server, email, referralCode) {
  await requestEmailCode(email, referralCode);
  await fillField('Six-digit code', await readSignInCode(server, email));
}

export async function completeProfile(birthDate) {
  await fillField('Name', 'Tunde Bakare');
  await pickDate('Date of birth', birthDate);
  await pressButton('Join Dandali');
}
