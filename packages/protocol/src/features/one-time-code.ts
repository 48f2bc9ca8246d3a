const KEYWORD_PATTERN = new RegExp(
  [
    String.raw`\b(?:otp|pin|tan|2fa|passcode|password|verif\w*|c[oó]digo|codice|kod[eu]?|senha|clave)\b`,
    String.raw`codes?\b`,
    'код|пароль|κωδικ|קוד|رمز|कोड|ओटीपी|รหัส|mã xác',
    '验证码|驗證碼|校验码|コード|認証番号|인증\\s?번호|코드',
  ].join('|'),
  'giu',
);

/** Codes that are meant to be shared or that name a place. */
const OTHER_CODE_PATTERN =
  /\b(?:zip|postal|post|area|promo|coupon|discount|error|country|dress|bar|qr|sort)\s?codes?\b/gi;
const URL_PATTERN = /\bhttps?:\/\/\S+/gi;

/** 4 to 8 digits, or two groups of 3, that are no part of an amount, date, time or phone number. */
const CODE_PATTERN =
  /(?<![\dA-Za-z$€£¥₹+*#•]|\d[-.,:/]|\d{3}\)? )(?:\d{3}[- ]\d{3}|\d{4,8})(?![\dA-Za-z%€]|[-.,:/]\d| \d{3})/g;
const ACCOUNT_SUFFIX_PATTERN = /\bending(?: in| with)? \d+/gi;

const MAX_KEYWORD_DISTANCE = 80;

/** Returns the digits of the verification code in `text`, or null when it holds none. */
export function findOneTimeCode(text: string): string | null {
  const searchText = text
    .replace(URL_PATTERN, ' ')
    .replace(OTHER_CODE_PATTERN, ' ')
    .replace(ACCOUNT_SUFFIX_PATTERN, ' ');
  const keywordIndexes = Array.from(searchText.matchAll(KEYWORD_PATTERN), ({ index }) => index);

  const [nearest] = Array.from(searchText.matchAll(CODE_PATTERN), (match) => ({
    code: match[0].replace(/\D/g, ''),
    distance: Math.min(...keywordIndexes.map((index) => Math.abs(index - match.index))),
  }))
    .filter(({ distance }) => distance <= MAX_KEYWORD_DISTANCE)
    .sort((first, second) => first.distance - second.distance);
  return nearest?.code ?? null;
}
