import type { LanClient, Socket } from '@nearside/link';
import {
  COMPUTER_PATH,
  CONFIG_PATH,
  LAN_PROXY_PATH,
  type ComputerReport,
  type PreviewConfig,
} from '../preview-server/api';

async function fetchJson<Value>(path: string): Promise<Value> {
  return (await fetch(path)).json() as Promise<Value>;
}

export const fetchConfig = () => fetchJson<PreviewConfig>(CONFIG_PATH);
export const fetchComputerReport = () => fetchJson<ComputerReport>(COMPUTER_PATH);

export const browserLanClient: LanClient = {
  openSocket: (url) => new WebSocket(url) as Socket,
  async post({ url, headers, body, signal }) {
    const response = await fetch(`${LAN_PROXY_PATH}?${new URLSearchParams({ url })}`, {
      method: 'POST',
      headers,
      body: body as Uint8Array<ArrayBuffer>,
      signal,
    });
    return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
  },
};
