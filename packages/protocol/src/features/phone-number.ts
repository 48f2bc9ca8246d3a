import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/mobile';

const MAX_SHORT_CODE_LENGTH = 6;
const NORTH_AMERICAN_CALLING_CODE = '1';
const NORTH_AMERICAN_NUMBER_LENGTH = 10;
const SUFFIX_SCAN_LENGTH = 10;

/** Digits of any script with the usual separators. Letters, commas, `*` and `#` do not match. */
const NUMBER_PATTERN = /^\(?\+?[\p{Nd}\p{Pd}\s().\/−]+$/u;

/** Removes what copying adds: direction marks, full-width forms and a URI scheme. */
function cleanNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^(tel|sms):\s*/i, '');
}

const DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes each script's digits as a run from 0 to 9, and some runs are adjacent. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** libphonenumber-js reads only some scripts, and would skip the digits of the others. */
function parseDigits(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, toAsciiDigit).replace(/\D/g, '');
}

function parseCompleteNumber(digits: string, region: string | null): PhoneNumber | null {
  const defaultCountry = region !== null && isSupportedCountry(region) ? region : undefined;
  const number = parsePhoneNumberFromString(digits, { defaultCountry, extract: false });
  if (!number?.isPossible()) return null;
  if (number.countryCallingCode === NORTH_AMERICAN_CALLING_CODE) {
    return number.nationalNumber.length === NORTH_AMERICAN_NUMBER_LENGTH ? number : null;
  }
  // Without its trunk prefix the input can be a local number, whose first digits would be read
  // as another town's area code. Only a mobile number is unambiguous in that form.
  const lacksTrunkPrefix =
    digits === number.nationalNumber && /^\(?0/.test(number.formatNational());
  return lacksTrunkPrefix && !number.isValid() ? null : number;
}

/**
 * Returns the E.164 form of `text`, or its digits when it is a short code. Returns null unless
 * `text` names exactly one recipient. `region` applies to input without a country code.
 */
export function parsePhoneNumber(text: string, region: string | null): string | null {
  const cleanText = cleanNumberText(text);
  if (!NUMBER_PATTERN.test(cleanText)) return null;
  const digits = parseDigits(cleanText);
  if (cleanText.includes('+')) return parseCompleteNumber(`+${digits}`, null)?.number ?? null;
  if (digits.length <= MAX_SHORT_CODE_LENGTH) return /^[1-9]\d{2,}$/.test(digits) ? digits : null;

  const number =
    parseCompleteNumber(digits, region) ??
    (digits.startsWith('00') ? parseCompleteNumber(`+${digits.slice(2)}`, null) : null);
  return number?.number ?? null;
}

/** Returns one form for every spelling of an address, which may also be a name such as `MyBank`. */
export function normalizeAddress(address: string, region: string | null): string {
  return parsePhoneNumber(address, region) ?? address.trim();
}

/** Uses the national format inside `region`. Anything but a complete number is returned as is. */
export function formatAddress(address: string, region: string | null): string {
  const number = parsePhoneNumberFromString(normalizeAddress(address, region), { extract: false });
  if (!number) return address;
  const isNational = number.getPossibleCountries().some((country) => country === region);
  return isNational ? number.formatNational() : number.formatInternational();
}

/** Cheap enough to scan an address book: most pairs differ in their last digits. */
export function isSameAddress(first: string, second: string, region: string | null): boolean {
  const getSuffix = (address: string) => parseDigits(address.slice(-SUFFIX_SCAN_LENGTH)).slice(-3);
  return (
    getSuffix(first) === getSuffix(second) &&
    normalizeAddress(first, region) === normalizeAddress(second, region)
  );
}
