import { UNSUPPORTED_MODEL } from '@nearside/dev/stand-ins/phone/device';
import { expect, test } from '../support/playwright';

test.use({ hasBackend: true, phoneOptions: { model: UNSUPPORTED_MODEL } });

test('an unsupported model shows Apps and Screen disabled and labelled unsupported', async ({
  phonePage,
  phone,
  pair,
}) => {
  await phone.evaluate(({ runtime }) => runtime.supportedModels.refresh());

  await pair();

  await expect(phonePage.getByText(`${UNSUPPORTED_MODEL} is not on the list`)).toBeVisible();
  for (const name of [/^Apps/, /^Screen,/]) {
    const toggle = phonePage.getByRole('switch', { name });
    await expect(toggle).toBeDisabled();
    await expect(toggle).not.toBeChecked();
    await expect(toggle).toContainText('Unsupported');
  }
});
