import type { SimulatedPhone } from '../stand-ins/phone';
import { drawPortrait, type Portrait } from './drawings';

interface SamplePerson {
  name: string;
  number: string;
  workNumber?: string;
  portrait?: Portrait;
}

/** Fictional people, with numbers from the ranges that are reserved for fiction. */
export const PEOPLE = {
  maya: {
    name: 'Maya Okafor',
    number: '+12025550143',
    workNumber: '+12025550188',
    portrait: {
      background: '#ffc98b',
      skin: '#8d5a3b',
      hair: '#241a1c',
      shirt: '#2f7f79',
      hasLongHair: true,
    },
  },
  daniel: {
    name: 'Daniel Reyes',
    number: '+14155550117',
    portrait: { background: '#a9cdf5', skin: '#d9a176', hair: '#35261f', shirt: '#33477a' },
  },
  mom: {
    name: 'Mom',
    number: '+13125550162',
    portrait: {
      background: '#e9b8d3',
      skin: '#efc3a2',
      hair: '#8f8b96',
      shirt: '#7b4a92',
      hasLongHair: true,
    },
  },
  priya: {
    name: 'Priya Raman',
    number: '+12065550129',
    portrait: {
      background: '#b5e2c4',
      skin: '#b97d52',
      hair: '#1c1622',
      shirt: '#d1603d',
      hasLongHair: true,
    },
  },
  tom: {
    name: 'Tom Lindqvist',
    number: '+16175550174',
    portrait: { background: '#c9c2f2', skin: '#f3cdb0', hair: '#b9793a', shirt: '#3b6b4f' },
  },
  yuki: { name: '佐藤 ゆき', number: '+12135550151' },
  layla: { name: 'ليلى حداد', number: '+13135550196' },
  jose: { name: 'José Álvarez de la Fuente y Montenegro', number: '+13055550108' },
  olivia: { name: 'Olivia Hart', number: '+447700900123' },
  dentist: { name: 'Brightside Dental', number: '+12025550171' },
} satisfies Record<string, SamplePerson>;

export function loadSampleContacts(phone: SimulatedPhone): void {
  phone.contacts.addContacts(
    Object.values<SamplePerson>(PEOPLE).map(({ name, number, workNumber, portrait }) => ({
      name,
      numbers: [
        { number, label: 'Mobile' },
        ...(workNumber ? [{ number: workNumber, label: 'Work' }] : []),
      ],
      drawAvatar: portrait && (() => drawPortrait(portrait)),
    })),
  );
}
