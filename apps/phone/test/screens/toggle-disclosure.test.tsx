import { fireEvent, screen } from '@testing-library/react-native';
import { startPairedApp } from '../support/app';
import { pressButton, pressHardwareBack } from '../support/gestures';
import { TOGGLE_DISCLOSURES } from '../../src/components/extensions';
import { Sheet } from '../../src/components/ui';

TOGGLE_DISCLOSURES.apps = function Disclosure({ onAccept, onClose }) {
  return (
    <Sheet
      title="Disclosure"
      onClose={onClose}
      actions={[{ label: 'Accept', onPress: onAccept }]}
    />
  );
};

const getToggle = () => screen.getByRole('switch', { name: /^Apps/ });

beforeEach(async () => {
  await startPairedApp();
  fireEvent.press(getToggle());
});

it('turns the toggle on when its disclosure is accepted', async () => {
  await pressButton('Accept');

  expect(getToggle()).toBeChecked();
});

it('leaves the toggle off when its disclosure is closed', () => {
  pressHardwareBack();

  expect(getToggle()).not.toBeChecked();
});
