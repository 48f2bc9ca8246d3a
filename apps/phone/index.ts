import './src/platform/android/install-globals';

import type { Logger } from '@nearside/link';
import { createAndroidServices } from './src/platform/android';
import { registerLinkTask } from './src/platform/android/link-task';
import { startApp } from './src/start-app';

/** Writes to the log that feedback can include. The runtime creates it after the backend exists. */
const backendLogger: Logger = {
  log: (event, fields) => void runtimeStart.then(({ log }) => log.log(event, fields)),
};

const runtimeStart = startApp(createAndroidServices(backendLogger));
registerLinkTask(runtimeStart);
