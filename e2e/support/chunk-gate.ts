import type { HttpRequest } from '@nearside/link';

/** Records the phone's chunk requests, and holds those from `holdOffset` on until `release`. */
export function createChunkGate(holdOffset: number) {
  const gate = {
    offsets: [] as number[],
    heldRequests: [] as HttpRequest[],
    isOpen: false,
    release,
    install,
  };
  const resumers: (() => void)[] = [];

  function release() {
    gate.isOpen = true;
    gate.offsets.length = 0;
    resumers.splice(0).forEach((resume) => resume());
  }

  function install({ lan }) {
    const { post } = lan;
    lan.post = async (request) => {
      const offset = Number(/\/chunks\/\w+\/(\d+)$/.exec(request.url)?.[1] ?? -1);
      if (offset >= holdOffset && !gate.isOpen) {
        gate.heldRequests.push(request);
        await new Promise<void>((resolve) => {
          resumers.push(resolve);
          request.signal.addEventListener('abort', () => resolve());
        });
      }
      if (offset >= 0) gate.offsets.push(offset);
      return post(request);
    };
  }
  return gate;
}
