import { DAY_MS, LinkError, MB } from '@nearside/protocol';
import { act, screen } from '@testing-library/react-native';
import { startPairedApp } from '../support/app';
import { pressButton } from '../support/gestures';

const FAILED = { status: 'failed', error: 'unavailable', actions: ['retry'] };

const createEntry = (overrides) => ({
  id: 'entry',
  kind: 'photo',
  direction: 'toPc',
  title: 'IMG_1.jpg',
  status: 'done',
  createdAt: Date.now(),
  ...overrides,
});

async function startActivity(...entries) {
  const { runtime, pairingId } = await startPairedApp({ route: '/activity' });
  for (const [index, entry] of entries.entries()) {
    await act(() =>
      runtime.activity.save(createEntry({ id: `entry-${index}`, pairingId, ...entry })),
    );
  }
  return runtime.activity;
}

it('says "Nothing transferred yet" when it is empty', async () => {
  await startActivity();

  expect(screen.getByText('Nothing transferred yet')).toBeOnTheScreen();
});

it('puts one heading above each day', async () => {
  await startActivity({ createdAt: Date.now() - DAY_MS }, {}, {});

  expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

it('shows a transfer’s progress, speed and time left as they change', async () => {
  const activity = await startActivity({ status: 'transferring', bytes: 100 * MB });

  act(() => activity.setProgress('entry-0', { progress: 0.5, bytesPerSecond: 10 * MB }));

  expect(screen.getByText('50% · 10 MB/s · 0:05 left')).toBeOnTheScreen();
});

it('retries a failed entry on a tap', async () => {
  const activity = await startActivity(FAILED);
  const handler = jest.fn(async () => {});
  activity.setActionHandler('photo', handler);

  await pressButton(/IMG_1\.jpg/);

  expect(handler).toHaveBeenCalledWith(expect.objectContaining({ id: 'entry-0' }), 'retry');
});

it('says why a retry was refused', async () => {
  const activity = await startActivity(FAILED);
  activity.setActionHandler('photo', () => Promise.reject(new LinkError('offline')));

  await pressButton(/IMG_1\.jpg/);

  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
});

it('names the computer of an entry when several are paired', async () => {
  const { runtime, computers } = await startPairedApp({
    route: '/activity',
    computerNames: ['Studio PC', 'Laptop'],
  });

  await act(() => runtime.activity.save(createEntry({ pairingId: computers[1].pairingId })));

  expect(screen.getByText('Done · To Laptop')).toBeOnTheScreen();
});
