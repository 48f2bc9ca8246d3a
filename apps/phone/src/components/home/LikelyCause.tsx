import type { Peer } from '@nearside/link';
import { useConnectionAdvice } from '../../hooks/use-connection-advice';
import { Banner } from '../ui';

/** The most likely reason why `peer` is offline. Nothing shows until an attempt has failed. */
export function LikelyCause({ peer }: { peer: Peer }) {
  const { generalCauses, routes } = useConnectionAdvice(peer);
  // The relay comes last, and its failure names the cause with more certainty.
  const cause =
    generalCauses.find(({ id }) => id === 'noNetwork') ??
    routes.findLast(({ status }) => status === 'failed')?.causes[0];
  if (!cause) return null;
  return <Banner tone="neutral" icon="bulb-outline" title={cause.title} message={cause.fix} />;
}
