import type { UnavailableReason } from '@nearside/protocol/features/calls';

interface SetupText {
  title: string;
  explanation: string;
  /** Empty when the user can do nothing about it. */
  steps: string[];
}

const PAIR_STEP = 'On the phone, open Settings, Connected devices, and pair with this computer.';
const CONNECT_STEP = 'Tap this computer in the phone’s Bluetooth list, and turn on Phone calls.';
const BLUETOOTH_EXPLANATION =
  'Bluetooth carries the call to this computer’s speakers and microphone.';

export const SETUP_TEXTS: Record<UnavailableReason, SetupText> = {
  windows_unsupported: {
    title: 'Call audio is not available on Windows',
    explanation:
      'Windows gives Bluetooth call audio only to apps with special approval from Microsoft. You can dial, answer and hang up here, and talk on the phone or its headset.',
    steps: [],
  },
  macos_unsupported: {
    title: 'Call audio is not available on macOS',
    explanation:
      'Nearside cannot use a Mac as a Bluetooth headset. You can dial, answer and hang up here, and talk on the phone or its headset.',
    steps: [],
  },
  computer_bluetooth_absent: {
    title: 'No Bluetooth found on this computer',
    explanation: BLUETOOTH_EXPLANATION,
    steps: [
      'Plug in a Bluetooth adapter, or start the system’s Bluetooth service.',
      PAIR_STEP,
      CONNECT_STEP,
    ],
  },
  computer_bluetooth_off: {
    title: 'Bluetooth is off on this computer',
    explanation: BLUETOOTH_EXPLANATION,
    steps: ['Turn on Bluetooth in this computer’s settings.', PAIR_STEP, CONNECT_STEP],
  },
  hands_free_service_missing: {
    title: 'This computer has no hands-free service',
    explanation: 'It lets the phone use this computer as a headset.',
    steps: ['Install PipeWire 1.4 or later with Bluetooth support, or start oFono.', CONNECT_STEP],
  },
  phone_bluetooth_absent: {
    title: 'The phone has no Bluetooth',
    explanation: 'You can dial, answer and hang up here, and talk on the phone.',
    steps: [],
  },
  bluetooth_permission_needed: {
    title: 'Nearside cannot check Bluetooth on the phone',
    explanation: BLUETOOTH_EXPLANATION,
    steps: [
      'On the phone, open Nearside, Settings, Permissions, and grant Nearby devices.',
      PAIR_STEP,
      CONNECT_STEP,
    ],
  },
  phone_bluetooth_off: {
    title: 'Bluetooth is off on the phone',
    explanation: BLUETOOTH_EXPLANATION,
    steps: ['Turn on Bluetooth in the phone’s quick settings.', PAIR_STEP, CONNECT_STEP],
  },
  not_paired: {
    title: 'The phone is not paired over Bluetooth',
    explanation: `${BLUETOOTH_EXPLANATION} It has its own pairing, separate from Nearside’s.`,
    steps: [
      'Open this computer’s Bluetooth settings, so that the phone can find it.',
      PAIR_STEP,
      CONNECT_STEP,
    ],
  },
  not_connected: {
    title: 'The phone is not connected over Bluetooth',
    explanation: BLUETOOTH_EXPLANATION,
    steps: ['Bring the phone within a few metres of this computer.', CONNECT_STEP],
  },
};
