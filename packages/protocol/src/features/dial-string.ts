import { parseDigits } from 'libphonenumber-js/mobile';

/** True for MMI and USSD codes, which can forward calls or change the SIM's settings. */
export function isServiceCode(text: string): boolean {
  return /[*#]/.test(text.normalize('NFKC'));
}

/** Returns the digits of `text` in ASCII, whatever their script. */
export function extractDigits(text: string): string {
  return parseDigits(text.normalize('NFKC'));
}
