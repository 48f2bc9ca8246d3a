import { expect, test } from '../support/playwright';

test('a notification that the computer dismisses disappears from the phone', async ({
  desktopPage,
  phone,
  pair,
}) => {
  await pair();
  await phone.evaluate(({ phone }) =>
    phone.notificationListener.post({ title: 'Parcel delivered', text: 'It is at your door' }),
  );
  const card = desktopPage.getByRole('article', { name: 'Parcel delivered' });
  await expect(card).toContainText('It is at your door');

  await card.getByRole('button', { name: 'Dismiss' }).click();

  await expect
    .poll(() => phone.evaluate(({ phone }) => phone.notificationListener.listPosted()))
    .toEqual([]);
  await expect(card).toBeHidden();
});
