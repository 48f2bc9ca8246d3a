import { SCRIPT_INPUT_VARIABLE, type Programs } from '../programs';
import type { AlertPresenter } from '../types';

// The text comes from the environment: it is not parsed as code, and other users cannot list it.
const SHOW_SCRIPT = `
const input = $.NSProcessInfo.processInfo.environment.objectForKey('${SCRIPT_INPUT_VARIABLE}');
const alert = JSON.parse(ObjC.unwrap(input));
const options = { withTitle: alert.title };
if (!alert.isSilent) options.soundName = 'Glass';
const app = Application.currentApplication();
app.includeStandardAdditions = true;
app.displayNotification(alert.body, options);`;

/** macOS offers buttons, clicks and withdrawal only to an application bundle. */
export function createMacAlertPresenter(programs: Programs): AlertPresenter {
  return {
    show: ({ title, body, isSilent }) =>
      programs.run('osascript', ['-l', 'JavaScript', '-e', SHOW_SCRIPT], {
        [SCRIPT_INPUT_VARIABLE]: JSON.stringify({ title, body, isSilent }),
      }),
    close: async () => {},
    stop() {},
  };
}
