import { createSerialQueue, logFailure, type Logger } from '@nearside/link';
import type { Command, Report } from '@nearside/protocol/features/a11y';
import { coalesceCalls } from '../coalesce-calls';
import { createCommandRunner } from './commands';
import { createFocusTracker, type ReaderServices } from './focus-tracker';
import { limitText } from './node-description';

/** Android reports a change many times during its animation. */
const CHANGE_DELAY_MS = 100;
const MAX_PENDING_COMMAND_COUNT = 200;

export type Reader = ReturnType<typeof startReader>;

/** Reports the focus and its changes, and runs commands in order, until `stop` is called. */
export function startReader(
  services: ReaderServices,
  logger: Logger,
  onReport: (report: Report) => void,
) {
  const { accessibility, nodeTrees, scheduler } = services;
  const tracker = createFocusTracker(services, sendReport);
  const runCommand = createCommandRunner(services, tracker);
  const enqueue = createSerialQueue();
  let pendingCommandCount = 0;
  let isRefreshPending = false;
  let isStopped = false;

  function sendReport(report: Report): void {
    if (!isStopped) onReport(report);
  }

  /** Runs `task` in its turn, on a tree that was just read. Never rejects. */
  function enqueueTask(task: () => unknown): Promise<void> {
    return enqueue(async () => {
      if (!isStopped) await tracker.refresh();
      if (!isStopped) await task();
    }).catch((error: unknown) => {
      logFailure(logger, 'a11y.task', error);
      sendReport({ type: 'notice', notice: 'failed' });
    });
  }

  /** A screen that changes faster than it can be read must not delay commands. */
  async function reportScreen(): Promise<void> {
    if (isRefreshPending) return screenReports.trigger();
    isRefreshPending = true;
    await enqueueTask(tracker.reportChanges);
    isRefreshPending = false;
  }

  function announceText(text: string): void {
    if (text.trim() === '') return;
    void enqueueTask(() => {
      if (!tracker.getState().refusal) sendReport({ type: 'announcement', text: limitText(text) });
    });
  }

  const screenReports = coalesceCalls(scheduler, CHANGE_DELAY_MS, () => void reportScreen());
  const subscriptions = [
    nodeTrees.onChange(screenReports.trigger),
    nodeTrees.onAnnouncement(announceText),
    accessibility.onDisplayStateChange(screenReports.trigger),
  ];
  void enqueueTask(tracker.reportChanges);

  return {
    /** Resolves when `command` has run. Never rejects. */
    async handleCommand(command: Command): Promise<void> {
      if (pendingCommandCount >= MAX_PENDING_COMMAND_COUNT)
        return sendReport({ type: 'notice', notice: 'input_dropped' });
      pendingCommandCount++;
      await enqueueTask(async () => {
        const notice = await runCommand(command);
        tracker.reportChanges();
        if (notice) sendReport({ type: 'notice', notice });
      });
      pendingCommandCount--;
    },

    stop(): void {
      isStopped = true;
      screenReports.cancel();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
