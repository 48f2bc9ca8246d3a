export { ConnectionHelpScreen as default } from '../components/home/ConnectionHelpScreen';
