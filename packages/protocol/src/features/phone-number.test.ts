import { describe, expect, it } from 'vitest';
import { formatAddress, normalizeAddress, parsePhoneNumber } from './phone-number';

describe('parsePhoneNumber', () => {
  it.each([
    '(202) 555-0143',
    '202.555.0143',
    ' 2025550143 ',
    '1-202-555-0143',
    '+1 (202) 555‑0143',
    '(+1) 202 555 0143',
    '001 202 555 0143',
    'tel:+1-202-555-0143',
    '\u202a+1 202 555 0143\u202c',
    '＋１２０２５５５０１４３',
    '٢٠٢٥٥٥٠١٤٣',
    '२०२ ५५५ ०१४३',
  ])('reads %s as one US number', (text) => {
    expect(parsePhoneNumber(text, 'US')).toBe('+12025550143');
  });

  it.each([
    ['07700 900123', 'GB'],
    ['+44 (0)7700 900123', 'US'],
    ['011 44 7700 900123', 'US'],
    ['0044 7700 900123', 'DE'],
    ['+447700900123', null],
  ])('reads %s in region %s as one British number', (text, region) => {
    expect(parsePhoneNumber(text, region)).toBe('+447700900123');
  });

  it('accepts a mobile number without its trunk prefix', () => {
    expect(parsePhoneNumber('81234 56789', 'IN')).toBe('+918123456789');
  });

  it('leaves a short code without a country code', () => {
    expect(parsePhoneNumber('22 222', 'DE')).toBe('22222');
  });

  it.each([
    ['555-0143', 'US'],
    ['555-0143', 'CA'],
    ['3012 3456', 'DE'],
    ['202 555 0143', null],
    ['2025550143, 2025550144', 'US'],
    ['2025550143 2025550144', 'US'],
    ['202 555 0143 ext. 5', 'US'],
    ['1-800-FLOWERS', 'US'],
    ['*21*2025550143#', 'US'],
    ['O2', 'GB'],
    ['', 'US'],
  ])('refuses %s in region %s rather than guess', (text, region) => {
    expect(parsePhoneNumber(text, region)).toBeNull();
  });
});

it('keeps a named sender as its own address', () => {
  expect(normalizeAddress('MyBank', 'US')).toBe('MyBank');
});

it.each([
  ['+12025550143', '(202) 555-0143'],
  ['+33612345678', '+33 6 12 34 56 78'],
  ['22395', '22395'],
  ['O2', 'O2'],
])('formats %s as %s in the US', (address, expected) => {
  expect(formatAddress(address, 'US')).toBe(expected);
});
