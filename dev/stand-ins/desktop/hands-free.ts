import type {
  Gateway,
  GatewayCommand,
  HandsFree,
  HandsFreeState,
} from '@nearside/desktop/src/main/os/hands-free/types';
import { createStore } from 'zustand/vanilla';

/** From the range that is reserved for documentation. */
export const COMPUTER_BLUETOOTH_ADDRESS = '00:00:5E:00:53:01';

export function createHandsFreeStandIn() {
  const store = createStore<HandsFreeState>(() => ({
    status: 'ready',
    adapterAddresses: [COMPUTER_BLUETOOTH_ADDRESS],
    gateways: [],
  }));
  const commands: GatewayCommand[] = [];
  let deliverCommand = (command: GatewayCommand): void => void commands.push(command);

  const handsFree: HandsFree = {
    observe(listener) {
      listener(store.getState());
      return store.subscribe((state) => listener(state));
    },
    runCommand: async (_gatewayId, command) => deliverCommand(command),
  };

  function setGateways(gateways: Gateway[]) {
    if (JSON.stringify(gateways) === JSON.stringify(store.getState().gateways)) return;
    store.setState({ gateways });
  }

  return {
    ...handsFree,
    setStatus: (status: HandsFreeState['status']) => store.setState({ status }),
    setGateways,
    /** For a phone in this process: `handler` receives each command at once. */
    setCommandHandler(handler: (command: GatewayCommand) => void) {
      deliverCommand = handler;
    },
    /** For the phone in the browser, which polls: returns the commands since its last report. */
    exchangeState(gateways: Gateway[]): GatewayCommand[] {
      setGateways(gateways);
      return commands.splice(0);
    },
  };
}
