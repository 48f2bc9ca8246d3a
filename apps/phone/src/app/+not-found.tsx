import { Redirect } from 'expo-router';
import { usePeers } from '../hooks/use-computers';

export default function NotFoundRoute() {
  return <Redirect href={usePeers().length > 0 ? '/' : '/welcome'} />;
}
