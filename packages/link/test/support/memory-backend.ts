import { deriveRoomId, LinkError } from '@nearside/protocol';
import { PairingRevokedError } from '../../src';

/** A backend whose rooms keep events until their author releases them. */
export class MemoryBackend {
  isDown = false;
  isRegistrationRefused = false;
  writeCount = 0;
  offers = [];
  /** Returns one delay for each time that the next event is delivered. */
  getDelays = () => [20];
  rooms = new Map();

  getRoom(roomId) {
    if (!this.rooms.has(roomId))
      this.rooms.set(roomId, { events: [], listeners: new Set(), revocation: null });
    return this.rooms.get(roomId);
  }

  listEvents() {
    return [...this.rooms.values()].flatMap((room) => room.events);
  }

  requireUp() {
    if (this.isDown) throw new LinkError('backend_unreachable');
  }

  createChannel(roomId, role) {
    const room = this.getRoom(roomId);
    const subscription = { role, listener: null };
    const deliver = (target, { senderRole, event }) => {
      if (senderRole === target.role) return;
      for (const delayMs of this.getDelays()) {
        setTimeout(
          () => room.listeners.has(target) && !this.isDown && target.listener.onMessage(event),
          delayMs,
        );
      }
    };
    room.events = room.events.filter(({ senderRole }) => senderRole !== role);
    return {
      route: 'relay',
      objectStore: null,
      listen(listener) {
        subscription.listener = listener;
        if (room.listeners.has(subscription)) return;
        room.listeners.add(subscription);
        room.events.forEach((stored) => deliver(subscription, stored));
      },
      send: (event) => {
        if (this.isDown || room.revocation) return;
        const stored = { senderRole: role, event };
        this.writeCount++;
        room.events.push(stored);
        room.listeners.forEach((target) => deliver(target, stored));
      },
      release(eventIds) {
        room.events = room.events.filter(({ event }) => !eventIds.includes(event.id));
      },
      close: () => room.listeners.delete(subscription),
    };
  }

  async openOffer({ publicKey }, manualCode) {
    this.requireUp();
    const roomId = deriveRoomId(publicKey);
    this.offers.push({ roomId, manualCode, desktopPubKey: publicKey });
    return this.createChannel(roomId, 'desktop');
  }

  async claimOffer({ roomId, manualCode }) {
    this.requireUp();
    const offer = this.offers.find(
      (offer) => offer.roomId === roomId || offer.manualCode === manualCode,
    );
    if (!offer) throw new LinkError('code_expired');
    return { desktopPubKey: offer.desktopPubKey, room: this.createChannel(offer.roomId, 'phone') };
  }

  async registerPairing({ record }) {
    this.requireUp();
    if (this.isRegistrationRefused) throw new LinkError('pairing_rejected');
    const { revocation } = this.getRoom(record.roomId);
    if (revocation) throw new PairingRevokedError(revocation);
  }

  async openRoom(membership) {
    await this.registerPairing(membership);
    return this.createChannel(membership.record.roomId, membership.role);
  }

  async revokePairing({ record, revocation }) {
    this.requireUp();
    const room = this.getRoom(record.roomId);
    room.events = [];
    room.revocation ??= revocation;
    room.listeners.forEach(({ listener }) => listener.onMessage(room.revocation));
  }
}
