import { UNSUPPORTED_MODEL } from '@nearside/dev/stand-ins/phone/device';
import { act, screen } from '@testing-library/react-native';
import { renderApp, startDevices, startUnpairedApp } from '../support/app';
import { pressButton } from '../support/gestures';

const startChecklist = (options) =>
  startUnpairedApp({ route: '/permissions', permissionStatus: 'denied', ...options });

it('marks a permission as granted on return from Android’s settings', async () => {
  const { phone } = await startChecklist();

  await pressButton('Grant Notification access');
  await act(async () => phone.permissions.answerPrompt('allow'));

  expect(await screen.findByText('Granted')).toBeOnTheScreen();
});

it('opens App info for a blocked permission', async () => {
  const { phone } = await startChecklist({ permissionStatus: 'blocked' });

  await pressButton('Unblock SMS');

  expect(phone.permissions.promptStore.getState().prompt).toEqual({ kind: 'appInfo' });
});

it('requests the accessibility service only after its disclosure is accepted', async () => {
  const { phone } = await startChecklist();
  const getPrompt = () => phone.permissions.promptStore.getState().prompt;

  await pressButton('Grant Accessibility');
  expect(getPrompt()).toBeNull();
  await pressButton('Agree');

  expect(getPrompt()).toMatchObject({ permission: 'accessibility' });
});

it('lists the features that this model does not support', async () => {
  await startChecklist({ model: UNSUPPORTED_MODEL });

  expect(screen.getAllByText('Not supported on this phone')).toHaveLength(3);
});

it('resumes at Permissions when the process ended before Continue', async () => {
  const { phone, runtime } = await startDevices({ computerNames: ['Studio PC'] });
  await runtime.settings.update((current) => ({ ...current, isSetupComplete: false }));

  await renderApp(phone);

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
