import type { Gateway } from '@nearside/desktop/src/main/os/hands-free/types';
import type { Bluetooth } from '@nearside/phone/src/platform/bluetooth';
import { LinkError } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import { COMPUTER_BLUETOOTH_ADDRESS } from '../../desktop/hands-free';
import type { StandInContext } from '../context';
import type { Modem } from './modem';

const NAME = 'Pixel';

/** The phone's Bluetooth, in relation to the simulated computer. */
export type BluetoothStatus = 'off' | 'notPaired' | 'notConnected' | 'connected';

export function createBluetoothStandIn({ permissions }: StandInContext, modem: Modem) {
  const store = createStore<{ status: BluetoothStatus }>(() => ({ status: 'notPaired' }));
  const listComputerWhen = (...statuses: BluetoothStatus[]) =>
    statuses.includes(store.getState().status) ? [COMPUTER_BLUETOOTH_ADDRESS] : [];

  const bluetooth: Bluetooth = {
    async getState() {
      if (!permissions.isGranted('bluetooth')) throw new LinkError('permission_needed');
      return {
        isEnabled: store.getState().status !== 'off',
        name: NAME,
        bondedAddresses: listComputerWhen('notConnected', 'connected'),
        handsFreeAddresses: listComputerWhen('connected'),
      };
    },
    onChange: (listener) => store.subscribe(() => listener()),
  };

  return {
    ...bluetooth,
    store,
    setStatus: (status: BluetoothStatus) => store.setState({ status }),
    /** What the computer's hands-free unit sees of this phone. */
    listGateways(): Gateway[] {
      const calls = modem.store
        .getState()
        .calls.map(({ id, number, state }) => ({ id, number, state }));
      return store.getState().status === 'connected' ? [{ id: 'gateway', name: NAME, calls }] : [];
    },
  };
}
