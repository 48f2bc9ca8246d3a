import { createSerialQueue, runInBackground, type Peer, type Unsubscribe } from '@nearside/link';
import { controlStateChanged, inputRefused, inputSent } from '@nearside/protocol/features/screen';
import type { FeatureContext } from '../../runtime/context';
import { coalesceCalls } from '../coalesce-calls';
import { getControlState } from './control-state';
import { createInputController } from './input-controller';

/** Android reports a window change many times during its animation. */
const DISPLAY_STATE_DELAY_MS = 80;

/** Accepts the input of `peer` for one stream, until the result is called. */
export function startControl(
  { services, logger }: FeatureContext,
  peer: Peer,
  streamId: string,
): Unsubscribe {
  const { accessibility, screenCapture, scheduler } = services;
  const controller = createInputController(accessibility, (code) =>
    peer.send(inputRefused, { streamId, code }),
  );
  const enqueue = createSerialQueue();
  let reportedStateJson = '';

  async function reportState() {
    const state = getControlState(await accessibility.getDisplayState());
    const stateJson = JSON.stringify(state);
    if (stateJson === reportedStateJson) return;
    reportedStateJson = stateJson;
    peer.send(controlStateChanged, { streamId, state });
  }

  const stateReports = coalesceCalls(scheduler, DISPLAY_STATE_DELAY_MS, () =>
    runInBackground(logger, 'control.reportState', enqueue(reportState)),
  );
  const subscriptions = [
    peer.subscribe(inputSent, (event) => {
      if (event.streamId === streamId) controller.handleInput(event.input, event.packageName);
    }),
    accessibility.onDisplayStateChange(stateReports.trigger),
    screenCapture.onDisplayChange(() => {
      controller.reset();
      stateReports.trigger();
    }),
  ];
  stateReports.trigger();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stateReports.cancel();
    controller.reset();
  };
}
