import type { PhoneSummary } from '../main/phones';
import { CliError } from './errors';

const normalizeName = (name: string) =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

const describePhones = (phones: PhoneSummary[]) =>
  phones.map(({ name, pairingId }) => `"${name}" (${pairingId})`).join(', ');

/** `selector` is a phone's name or pairing id, or undefined for the only paired phone. */
export function selectPhone(phones: PhoneSummary[], selector: string | undefined): PhoneSummary {
  if (phones.length === 0)
    throw new CliError('No phone is paired. Pair one in the Nearside window', 'not_paired');

  const matches =
    selector === undefined
      ? phones
      : phones.filter(({ name, pairingId }) =>
          [normalizeName(name), pairingId].includes(normalizeName(selector)),
        );
  const [phone] = matches;
  if (!phone) {
    throw new CliError(
      `No paired phone is called "${selector}". Paired: ${describePhones(phones)}`,
      'phone_not_found',
    );
  }
  if (matches.length > 1) {
    throw new CliError(
      `Choose a phone with --phone and its name or id: ${describePhones(matches)}`,
      'phone_ambiguous',
    );
  }
  return phone;
}
