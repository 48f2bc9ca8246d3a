import { EventEmitter } from 'node:events';

/**
 * Replaces a Kotlin module. Every function is a `jest.fn()` that is created on first access, and
 * `emit` delivers an event to the listeners as `sendEvent` does.
 */
export function createNativeModuleMock() {
  const emitter = new EventEmitter();
  const members: Record<string | symbol, unknown> = {
    addListener(eventName: string, listener: (event: unknown) => void) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emit: (eventName: string, event: unknown) => emitter.emit(eventName, event),
    removeAllListeners: (eventName: string) => emitter.removeAllListeners(eventName),
    listenerCount: (eventName: string) => emitter.listenerCount(eventName),
  };
  return new Proxy(members, { get: (target, name) => (target[name] ??= jest.fn()) });
}
