import type { Peer } from '@nearside/link';
import { createTransfers, type Transfers } from '@nearside/link/transfer';
import { migrateSchema } from '../../db/migrate';
import type { FeatureContext } from '../../runtime/context';
import { createJobRepository, TRANSFER_MIGRATIONS } from './job-repository';

/** Returns the function that starts the transfer engine for a paired computer. */
export async function createTransferFactory({
  services,
  logger,
  settings,
}: Pick<FeatureContext, 'services' | 'logger' | 'settings'>): Promise<(peer: Peer) => Transfers> {
  const { database, scheduler, cipher, files, lan, network } = services;
  await migrateSchema(database, 'transfers', TRANSFER_MIGRATIONS);

  return (peer) =>
    createTransfers(peer, {
      scheduler,
      logger,
      cipher,
      lan: { role: 'phone', client: lan },
      storage: files,
      repository: createJobRepository(database, peer.pairingId),
      getOutputDirectory: () => null,
      getRelayRefusal: () =>
        network.getState().isMetered && !settings.store.getState().isMobileDataAllowed
          ? 'mobile_data_disabled'
          : null,
    });
}
