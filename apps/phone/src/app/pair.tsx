export { PairingFlow as default } from '../components/pairing/PairingFlow';
