import { formatAddress, parsePhoneNumber } from '@nearside/protocol/features/phone-number';

export interface ParsedAddress {
  /** Equal for every spelling of one number. */
  readonly address: string;
  readonly formattedAddress: string;
  /** False for a named sender such as `MyBank`, and for an email address. */
  readonly isDialable: boolean;
}

export type AddressParser = (spelling: string) => ParsedAddress;

/** Remembers its results, because every session brings the same thousands of numbers. */
export function createAddressParser(region: string | null): AddressParser {
  const results = new Map<string, ParsedAddress>();

  function parseAddress(spelling: string): ParsedAddress {
    const number = parsePhoneNumber(spelling, region);
    const address = number ?? spelling.trim();
    let formattedAddress: string | undefined;
    return {
      address,
      isDialable: number !== null,
      // Formatting costs more than parsing, and most contacts are never shown.
      get formattedAddress() {
        return (formattedAddress ??= formatAddress(address, region));
      },
    };
  }

  return (spelling) => {
    const result = results.get(spelling) ?? parseAddress(spelling);
    results.set(spelling, result);
    return result;
  };
}
