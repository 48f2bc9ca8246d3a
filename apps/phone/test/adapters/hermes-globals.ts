const ITERATOR_PROTOTYPE = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

/** What Node has, and React Native 0.86 (Hermes 250829098) with Expo's polyfills does not. */
const ABSENT_MEMBERS: [owner: object, names: string][] = [
  [globalThis, 'Buffer crypto Iterator FinalizationRegistry SharedArrayBuffer Atomics WebAssembly'],
  [globalThis, 'MessageChannel BroadcastChannel CompressionStream DecompressionStream'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [ArrayBuffer.prototype, 'detached resize transfer transferToFixedLength'],
  [AbortSignal.prototype, 'reason throwIfAborted'],
  [Error, 'isError'],
  [Intl, 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter'],
  [ITERATOR_PROTOTYPE, 'drop every filter find flatMap forEach map reduce some take toArray'],
  [Map, 'groupBy'],
  [Object, 'groupBy'],
  [Promise, 'try withResolvers'],
  [RegExp, 'escape'],
  [Set.prototype, 'difference intersection symmetricDifference union'],
  [Set.prototype, 'isDisjointFrom isSubsetOf isSupersetOf'],
  [String.prototype, 'isWellFormed toWellFormed'],
];

/** Returns a function that restores the removed members. */
export function removeApisAbsentFromHermes(): () => void {
  const members = ABSENT_MEMBERS.flatMap(([owner, names]) =>
    names
      .split(' ')
      .map((name) => ({ owner, name, descriptor: Object.getOwnPropertyDescriptor(owner, name) })),
  );
  for (const { owner, name } of members) Reflect.deleteProperty(owner, name);

  return () => {
    for (const { owner, name, descriptor } of members) {
      if (descriptor) Object.defineProperty(owner, name, descriptor);
    }
  };
}
