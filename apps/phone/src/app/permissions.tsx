export { PermissionsScreen as default } from '../components/permissions/PermissionsScreen';
