import type { SimulatedComputer } from '../stand-ins/desktop';
import type { SimulatedPhone } from '../stand-ins/phone';

/** Connects a phone in this process to the computer's hands-free unit. */
export function connectHandsFree(
  { modem, bluetooth }: Pick<SimulatedPhone, 'modem' | 'bluetooth'>,
  { handsFree }: SimulatedComputer,
): void {
  const reportGateways = () => handsFree.setGateways(bluetooth.listGateways());
  modem.store.subscribe(reportGateways);
  bluetooth.store.subscribe(reportGateways);
  handsFree.setCommandHandler(modem.runGatewayCommand);
  bluetooth.setStatus('connected');
}
