import { expect, it } from 'vitest';
import { findOneTimeCode } from './one-time-code';

it.each([
  ['Your verification code is 482913.', '482913'],
  ['G-482913 is your verification code', '482913'],
  ['Code: 482-913. Do not share it', '482913'],
  ['Ihr Bestätigungscode lautet 0482', '0482'],
  ['Ваш код: 48291', '48291'],
  ['【银行】验证码482913，5分钟内有效', '482913'],
  ['OTP for $1250.00 on the card ending in 4417: 482913', '482913'],
  ['Your code is 482913. Questions? Call (202) 555-0143', '482913'],
])('finds the code in "%s"', (text, expected) => {
  expect(findOneTimeCode(text)).toBe(expected);
});

it.each([
  'See you at 1430 Maple Street',
  'My zip code is 20500',
  'Use promo code 2027 for 10% off',
  'To get a code, call 202-555-0143',
  'Reset your password at https://example.com/r/482913',
  'Your PIN changed on 2027-01-11',
  'Sensitive notification content hidden',
])('finds no code in "%s"', (text) => {
  expect(findOneTimeCode(text)).toBeNull();
});
