export { ExcludedAppsScreen as default } from '../components/notifications/ExcludedAppsScreen';
