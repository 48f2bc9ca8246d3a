import {
  type ComputerAudio,
  MAX_BLUETOOTH_NAME_LENGTH,
  type UnavailableReason,
} from '@nearside/protocol/features/calls';
import type { BluetoothState } from '../../platform/bluetooth';
import type { FeatureContext } from '../../runtime/context';

interface AudioCheck {
  reason: UnavailableReason | null;
  bluetoothName: string | null;
}

function getConnectionReason(
  { status, adapterAddresses }: ComputerAudio,
  { isEnabled, bondedAddresses, handsFreeAddresses }: BluetoothState,
): UnavailableReason | null {
  const includesComputer = (addresses: string[]) =>
    adapterAddresses.some((address) => addresses.includes(address.toUpperCase()));
  if (!isEnabled) return 'phone_bluetooth_off';
  // A sound server can carry the audio without offering a service for call control.
  if (includesComputer(handsFreeAddresses)) return null;
  if (!includesComputer(bondedAddresses)) return 'not_paired';
  return status === 'hands_free_service_missing' ? status : 'not_connected';
}

/** Finds the first thing that the user must fix before call audio reaches `computer`. */
export async function checkAudio(
  { services, permissions }: FeatureContext,
  computer: ComputerAudio,
): Promise<AudioCheck> {
  const refuse = (reason: UnavailableReason) => ({ reason, bluetoothName: null });
  if (computer.status !== 'ready' && computer.status !== 'hands_free_service_missing') {
    return refuse(computer.status);
  }
  const permissionStatus = permissions.store.getState().bluetooth;
  if (permissionStatus === 'unavailable') return refuse('phone_bluetooth_absent');
  if (permissionStatus !== 'granted') return refuse('bluetooth_permission_needed');

  const state = await services.bluetooth.getState();
  return {
    reason: getConnectionReason(computer, state),
    bluetoothName: state.name?.slice(0, MAX_BLUETOOTH_NAME_LENGTH) ?? null,
  };
}
