import { createAccessibilityStandIn } from './accessibility';
import { createAppsStandIn } from './apps';
import type { StandInContext } from './context';
import { createDisplayStandIn } from './display';
import { createScreenCaptureStandIn } from './screen-capture';

/** The stand-ins that share the simulated display. */
export function createScreenStandIns(context: StandInContext) {
  const display = createDisplayStandIn(context);
  return {
    display,
    accessibility: createAccessibilityStandIn(context, display),
    apps: createAppsStandIn(context, display),
    screenCapture: createScreenCaptureStandIn(context, display),
  };
}
