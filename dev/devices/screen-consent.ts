import type { PhoneRuntime } from '@nearside/phone/src/runtime/create-runtime';
import type { SimulatedPhone } from '../stand-ins/phone';
import { waitForState } from './wait-for-state';

/** Waits for a computer's request, and accepts Nearside's explanation and Android's dialog. */
export async function allowSharing({
  runtime,
  screenCapture,
}: Pick<SimulatedPhone, 'screenCapture'> & { runtime: PhoneRuntime }): Promise<void> {
  const { store } = runtime.features.screen;
  await waitForState(store, ({ status }) => status === 'explaining');
  const acceptance = store.getState().stream?.accept();
  await waitForState(screenCapture.store, ({ isConsentDialogOpen }) => isConsentDialogOpen);
  screenCapture.answerConsent(true);
  await acceptance;
}
