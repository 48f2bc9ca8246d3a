import { startClipboardProcess, type ClipboardProcess } from './process';

type Task<Result> = (child: ClipboardProcess) => Promise<Result>;

/** Runs each task in a clipboard process of its own. */
export function createClipboardRunner({ platform, env }: Pick<NodeJS.Process, 'platform' | 'env'>) {
  /** On X11, the process that wrote a clip serves it to other programs. */
  let selectionOwner: ClipboardProcess | undefined;

  async function runTask<Result>(task: Task<Result>): Promise<Result> {
    const child = startClipboardProcess(env);
    try {
      return await task(child);
    } finally {
      if (child !== selectionOwner) child.stop();
    }
  }

  /** On Linux, the process lives until the next write. */
  function runWriteTask(task: Task<void>): Promise<void> {
    return runTask(async (child) => {
      await task(child);
      if (platform !== 'linux') return;
      selectionOwner?.stop();
      selectionOwner = child;
    });
  }

  return { runTask, runWriteTask };
}
