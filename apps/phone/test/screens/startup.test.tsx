import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppRoot } from '../../src/components/shell/AppRoot';
import { startDevices } from '../support/app';

function renderRoot(services, runtimePromise) {
  render(
    <AppRoot services={services} runtimePromise={runtimePromise}>
      <Text>Routes</Text>
    </AppRoot>,
  );
}

it('renders the routes once the runtime has started', async () => {
  const { phone, runtime } = await startDevices();

  renderRoot(phone, Promise.resolve(runtime));

  expect(await screen.findByText('Routes')).toBeOnTheScreen();
});

it('shows an error screen when the runtime fails to start', async () => {
  const { phone } = await startDevices();

  renderRoot(phone, Promise.reject(new Error('database or disk is full')));

  expect(await screen.findByText('Nearside could not start')).toBeOnTheScreen();
});
