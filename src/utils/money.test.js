import { formatAccountNumber } from './money';

test('groups an IBAN in fours', () => {
  expect(formatAccountNumber('GB29NWBK60161331926819')).toBe(
    'GB29 NWBK 6016 1331 9268 19',
  );
});

test('leaves a ten-digit account number ungrouped', () => {
  expect(formatAccountNumber('0040000017')).toBe('0040000017');
});
