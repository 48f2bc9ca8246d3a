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
