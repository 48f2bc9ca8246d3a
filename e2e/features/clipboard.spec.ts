import { SECOND_MS } from '@nearside/protocol';
import { expect, test } from '../support/playwright';

test('a clip crosses in each direction with one click', async ({
  phonePage,
  desktopPage,
  phone,
  desktop,
  pair,
  advanceClock,
}) => {
  await pair();
  const desktopClipboard = desktop.services.clipboard;

  await phone.evaluate(({ phone }) => phone.clipboard.copy({ type: 'text', text: 'Gate B12' }));
  await phonePage.getByRole('button', { name: 'Send clipboard' }).click();
  await expect(phonePage.getByText('Copied to Studio Laptop')).toBeVisible();
  expect(desktopClipboard.store.getState().clip).toEqual({ type: 'text', text: 'Gate B12' });

  // Copies are ordered only when more than the link's latency separates them.
  await advanceClock(5 * SECOND_MS);
  desktopClipboard.copy({ type: 'text', text: 'Seat 14C' });
  await desktopPage.getByRole('button', { name: 'Send clipboard' }).click();
  await expect(desktopPage.getByText('Text copied to your phone')).toBeVisible();
  const phoneClip = await phone.evaluate(({ phone }) => phone.clipboard.store.getState().clip);
  expect(phoneClip).toEqual({ type: 'text', text: 'Seat 14C' });
});
