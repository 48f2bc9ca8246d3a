import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import {
  COMPUTER_PATH,
  CONFIG_PATH,
  HANDS_FREE_PATH,
  LAN_PROXY_PATH,
  type ComputerReport,
  type PreviewConfig,
} from './api';
import { forwardToLan } from './lan-proxy';
import type { SimulatedComputer } from '../stand-ins/desktop';

const HOST = '127.0.0.1';

export interface PreviewServerOptions {
  /** The web export of dev/phone-preview. */
  buildDirectory: string;
  /** Defaults to a free port. */
  port?: number;
  config: PreviewConfig;
  getComputerReport(): ComputerReport;
  handsFree: SimulatedComputer['handsFree'];
}

function sendJson(response: ServerResponse, value: unknown): void {
  response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(value));
}

/** Serves the phone preview on loopback. The app alone is at `/`, and with its panel at `/panel`. */
export async function startPreviewServer(options: PreviewServerOptions) {
  const serveBuild = sirv(options.buildDirectory, {
    single: true,
    dotfiles: true,
    etag: true,
    maxAge: 0,
  });
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', `http://${HOST}`);
    switch (pathname) {
      case CONFIG_PATH:
        return sendJson(response, options.config);
      case COMPUTER_PATH:
        return sendJson(response, options.getComputerReport());
      case HANDS_FREE_PATH: {
        const gateways = JSON.parse(searchParams.get('gateways') ?? '[]');
        return sendJson(response, options.handsFree.exchangeState(gateways));
      }
      case LAN_PROXY_PATH:
        return forwardToLan(
          request,
          response,
          searchParams.get('url') ?? '',
          options.getComputerReport().endpoints,
        );
      default:
        return serveBuild(request, response);
    }
  });
  await once(server.listen(options.port ?? 0, HOST), 'listening');

  return {
    origin: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async stop(): Promise<void> {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
