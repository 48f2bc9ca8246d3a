import { NearsideAccessibility } from '../../modules/nearside-accessibility';
import { createAccessibility } from '../../src/platform/android/accessibility';

jest.mock('../../modules/nearside-accessibility', () => ({
  NearsideAccessibility: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

it('passes strokes as flat records', async () => {
  const flags = { pointerId: 1, isContinuation: true, willContinue: false };

  await createAccessibility().dispatchGesture(
    [{ ...flags, from: { x: 1, y: 2 }, to: { x: 3, y: 4 } }],
    16,
  );

  expect(NearsideAccessibility.dispatchGesture).toHaveBeenCalledWith(
    [{ ...flags, fromX: 1, fromY: 2, toX: 3, toY: 4 }],
    16,
  );
});

it('sends Control+Shift+Z with Android’s key code and meta state', async () => {
  await createAccessibility().sendKey({ key: 'z', hasControl: true, hasShift: true });

  expect(NearsideAccessibility.sendKey).toHaveBeenCalledWith(54, 0x1001);
});

it.each([
  ['back', 1],
  ['home', 2],
  ['recents', 3],
  ['notifications', 4],
])('navigates to %s with global action %i', async (action, expected) => {
  await createAccessibility().navigate(action);

  expect(NearsideAccessibility.performGlobalAction).toHaveBeenLastCalledWith(expected);
});

it('passes the package before the selection', async () => {
  await createAccessibility().setSelection('org.example.notes', 2, 5);

  expect(NearsideAccessibility.setSelection).toHaveBeenCalledWith('org.example.notes', 2, 5);
});

it('reports window changes until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createAccessibility().onDisplayStateChange(listener);

  NearsideAccessibility.emit('onDisplayStateChange');
  unsubscribe();
  NearsideAccessibility.emit('onDisplayStateChange');

  expect(listener).toHaveBeenCalledTimes(1);
});
