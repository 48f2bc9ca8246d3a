import { decodeUtf8, encodeUtf8, getErrorCode } from '@nearside/protocol';
import { createSocketChannel } from '../../src';

export const DESKTOP_ENDPOINT = { address: '192.0.2.1', port: 4000 };

class MemorySocket extends EventTarget {
  binaryType = 'arraybuffer';
  isClosed = false;
  other;

  constructor(
    readonly lan,
    readonly owner,
  ) {
    super();
  }

  send(text) {
    this.lan.sent.push({ sender: this.owner, event: JSON.parse(text) });
    if (this.lan.isCut) return;
    const texts = this.lan.intercept(text, this.owner);
    queueMicrotask(() => texts.forEach((data) => this.other?.receive(data)));
  }

  receive(data) {
    if (!this.isClosed) this.dispatchEvent(new MessageEvent('message', { data }));
  }

  close() {
    if (this.isClosed) return;
    this.isClosed = true;
    queueMicrotask(() => {
      this.dispatchEvent(new Event('close'));
      if (!this.lan.isCut) this.other?.close();
    });
  }
}

/** A network with one desktop. While `isCut`, packets vanish without an error. */
export class MemoryLan {
  isCut = false;
  desktopLink = null;
  endpoint = DESKTOP_ENDPOINT;
  sent = [];
  sockets = [];
  dialTimes = [];
  /** Returns the messages that arrive in place of one that was sent. */
  intercept = (text, _sender) => [text];

  isReachable(url) {
    return !this.isCut && this.desktopLink && new URL(url).hostname === this.endpoint.address;
  }

  getOpenSocket(owner) {
    return this.sockets.findLast(
      (socket) => socket.owner === owner && socket.other && !socket.isClosed,
    );
  }

  openSocket(url) {
    const client = new MemorySocket(this, 'phone');
    this.sockets.push(client);
    this.dialTimes.push(performance.now());
    if (!this.isReachable(url)) return client;
    const server = new MemorySocket(this, 'desktop');
    this.sockets.push(server);
    client.other = server;
    server.other = client;
    this.desktopLink.acceptChannel(createSocketChannel(server), () => {});
    queueMicrotask(() => client.dispatchEvent(new Event('open')));
    return client;
  }

  async post({ url, body, signal }) {
    if (!this.isReachable(url)) {
      await new Promise((_, reject) => signal.addEventListener('abort', reject));
    }
    try {
      const result = this.desktopLink.lookUpOffer(JSON.parse(decodeUtf8(body)));
      return { status: 200, body: encodeUtf8(JSON.stringify(result)) };
    } catch (error) {
      return { status: getErrorCode(error) === 'rate_limited' ? 429 : 404, body: new Uint8Array() };
    }
  }

  browse(onEndpoint) {
    if (!this.isCut) queueMicrotask(() => onEndpoint(this.endpoint));
    return () => {};
  }
}
