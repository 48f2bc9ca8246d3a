import { loadSampleApps } from '@nearside/dev/sample-data/apps';
import { fireEvent, screen } from '@testing-library/react-native';
import { startPairedApp } from '../support/app';
import { pressButton, pressHardwareBack } from '../support/gestures';

const startList = (prepare = loadSampleApps) =>
  startPairedApp({ route: '/excluded-apps', prepare });
const search = (text) => fireEvent.changeText(screen.getByLabelText('Search apps'), text);

it('excludes an app, and counts it in Settings', async () => {
  await startPairedApp({ route: '/settings', prepare: loadSampleApps });
  await pressButton(/^Excluded apps/);

  fireEvent.press(await screen.findByRole('switch', { name: 'Chatter, Shared' }));
  await screen.findByRole('switch', { name: 'Chatter, Stays on this phone', checked: true });
  await pressHardwareBack();

  expect(await screen.findByText('1 app stays on this phone')).toBeOnTheScreen();
});

it('finds an app whatever the case, accents and spaces', async () => {
  await startList();
  await screen.findByText('Chatter');

  search(' VELO cite ');

  expect(screen.getByText('Vélo Cité')).toBeOnTheScreen();
  expect(screen.queryByText('Chatter')).toBeNull();
});

it('lists an app that has a notification and no launcher icon', async () => {
  await startList((phone) =>
    phone.notificationListener.post({ appLabel: 'Android System', title: 'Updated' }),
  );

  expect(await screen.findByText('Android System')).toBeOnTheScreen();
});

it('says when no app matches', async () => {
  await startList();

  search('zzz');

  expect(await screen.findByText('No apps found')).toBeOnTheScreen();
});

it('loads the list again after a failure', async () => {
  await startList((phone) => {
    loadSampleApps(phone);
    jest.spyOn(phone.apps, 'listApps').mockRejectedValueOnce(new Error('package manager died'));
  });
  await screen.findByText('Could not list your apps');

  await pressButton('Try again');

  expect(await screen.findByText('Chatter')).toBeOnTheScreen();
});
