import type { Peer, Unsubscribe } from '@nearside/link';
import { controlStateChanged, inputRefused, inputSent } from '@nearside/protocol/features/screen';
import type { FeatureContext } from '../../runtime/context';
import { skipRepeats, syncOnChange } from '../sync-on-change';
import { getControlState } from './control-state';
import { createInputController } from './input-controller';

/** Accepts the input of `peer` for one stream, until the result is called. */
export function startControl(context: FeatureContext, peer: Peer, streamId: string): Unsubscribe {
  const { accessibility, screenCapture } = context.services;
  const controller = createInputController(accessibility, (code) =>
    peer.send(inputRefused, { streamId, code }),
  );
  const subscriptions = [
    peer.subscribe(inputSent, (event) => {
      if (event.streamId === streamId) controller.handleInput(event.input, event.packageName);
    }),
    screenCapture.onDisplayChange(controller.reset),
    syncOnChange(context, peer, {
      logEvent: 'control.sync',
      sources: [accessibility.onDisplayStateChange, screenCapture.onDisplayChange],
      readState: async () => getControlState(await accessibility.getDisplayState()),
      sendState: skipRepeats((state) => peer.send(controlStateChanged, { streamId, state })),
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    controller.reset();
  };
}
