import type { Backend, Logger, Scheduler } from '@nearside/link';

/** Creates one device's backend, on that device's clock. */
export type BackendFactory = (services: { scheduler: Scheduler; logger: Logger }) => Backend;
