import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { setPendingShare } from '../../src/stores/pending-share';
import { startPairedApp } from '../support/app';
import { pressButton, pressHardwareBack } from '../support/gestures';

const shareText = () => act(async () => setPendingShare([{ type: 'text', text: 'Milk' }]));

async function openRenameSheet() {
  await startPairedApp({ route: '/devices' });
  await pressButton('Options for Studio PC');
  await pressButton('Rename');
}

afterEach(() => act(() => setPendingShare(null)));

it('exposes only the top sheet when two are open', async () => {
  await openRenameSheet();

  await shareText();

  expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Send to Studio PC')]);
});

it('closes only the top sheet on hardware Back', async () => {
  await openRenameSheet();
  await shareText();

  pressHardwareBack();

  expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Rename computer')]);
});

it('dismisses the keyboard when a sheet opens', async () => {
  await startPairedApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await shareText();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('closes a sheet on a tap on the scrim', async () => {
  await openRenameSheet();

  await pressButton('Dismiss');

  expect(screen.queryByText('Rename computer')).toBeNull();
});

it('ignores a tap on the scrim once a name is typed', async () => {
  await openRenameSheet();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Study');

  fireEvent.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true }));

  expect(screen.getByText('Rename computer')).toBeOnTheScreen();
});
