import './src/platform/android/install-globals';

import { createAndroidServices } from './src/platform/android';
import { registerLinkTask } from './src/platform/android/link-task';
import { startApp } from './src/start-app';

const runtimeStart = startApp(createAndroidServices());
registerLinkTask(runtimeStart);
