import type { Simulation } from '@nearside/phone-preview/simulation';
import type { Page } from '@playwright/test';

export type PreviewPhone = ReturnType<typeof createPreviewPhone>;

/** Controls the simulated phone that runs inside `page`. */
export function createPreviewPhone(page: Page) {
  /** Runs `callback` in the page: it sees only its parameters, and its result is serialized. */
  async function evaluate<Result, Arg = undefined>(
    callback: (simulation: Simulation, arg: Arg) => Result | Promise<Result>,
    arg?: Arg,
  ): Promise<Result> {
    const simulation = await page.evaluateHandle(() => window.simulation);
    return simulation.evaluate(callback as never, arg);
  }

  return {
    evaluate,

    /** Navigates inside the app, without restarting it. */
    open: (path: string) =>
      page.evaluate((nextPath) => {
        history.pushState(null, '', nextPath);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path),

    /** Ends the app's process and starts it again. The device keeps its stored state. */
    async restart(): Promise<void> {
      await page.goto(new URL('/', page.url()).href);
      await evaluate(() => {});
    },
  };
}
