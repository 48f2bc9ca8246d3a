export { ShareRoute as default } from '../components/files/ShareRoute';
