export { SetupScreen as default } from '../components/permissions/SetupScreen';
