import { NearsideApps } from '../../modules/nearside-apps';
import { createApps } from '../../src/platform/android/apps';

jest.mock('../../modules/nearside-apps', () => ({
  NearsideApps: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

it('labels an icon as PNG', async () => {
  const bytes = Uint8Array.of(1);
  jest.mocked(NearsideApps.getIcon).mockResolvedValue(bytes);

  expect(await createApps().getIcon('org.example.tasks', 128)).toEqual({
    bytes,
    mime: 'image/png',
  });
});

it('has no icon for an app that is not installed', async () => {
  jest.mocked(NearsideApps.getIcon).mockResolvedValue(null);

  expect(await createApps().getIcon('org.example.tasks', 128)).toBeNull();
});

it('passes the launched app before the adjacent app', async () => {
  await createApps().launch('org.example.tasks', 'org.example.notes');

  expect(NearsideApps.launch).toHaveBeenCalledWith('org.example.tasks', 'org.example.notes');
});
