import { MINUTE_MS } from '@nearside/protocol';
import type { SimulatedPhone } from '../stand-ins/phone';
import type { NewMessage } from '../stand-ins/phone/sms/sms-store';

const FIRST_NAMES =
  'Ada Ben Chloé Dev Elif Femi Grace Hugo Inés Jun Kai Lena Mateo Noor Omar Pia'.split(' ');
const LAST_NAMES =
  'Adler Brooks Chen Diaz Eze Fischer Gupta Haddad Ito Jensen Kim Lopez Moreau'.split(' ');
const SENTENCES = [
  'Running ten minutes late.',
  'Can you pick up some bread on the way?',
  'Sounds good, see you there!',
  'I left the keys with the neighbor.',
  'The meeting moved to Thursday afternoon.',
  'Happy birthday! 🎂',
  'Let me check and get back to you.',
];

export interface GeneratedMessagesOptions {
  threadCount: number;
  messageCount: number;
  seed?: number;
}

/** Park and Miller's generator. Each call returns an integer below `bound`. */
function createRandom(seed: number) {
  let state = seed;
  return (bound: number) => (state = (state * 48_271) % 2_147_483_647) % bound;
}

/** 555-0100 to 555-0199 are reserved for fiction in every area code. */
export function getGeneratedNumber(threadIndex: number): string {
  return `+1${201 + Math.floor(threadIndex / 100)}5550${100 + (threadIndex % 100)}`;
}

/**
 * Fills the phone with a long history and a contact for each thread. The thread at index 0 is the
 * newest, and holds about a tenth of the messages.
 */
export function generateMessages(
  phone: SimulatedPhone,
  { threadCount, messageCount, seed = 1 }: GeneratedMessagesOptions,
): void {
  const getRandom = createRandom(seed);
  const pickItem = (items: string[]) => items[getRandom(items.length)];
  const now = phone.scheduler.getWallTime();

  phone.contacts.addContacts(
    Array.from({ length: threadCount }, (_, index) => ({
      name: `${pickItem(FIRST_NAMES)} ${pickItem(LAST_NAMES)}`,
      numbers: [{ number: getGeneratedNumber(index), label: 'Mobile' }],
    })),
  );
  phone.smsStore.addMessages(
    Array.from({ length: messageCount }, (_, index): NewMessage => {
      const randomIndex = getRandom(10) === 0 ? 0 : getRandom(threadCount);
      return {
        addresses: [getGeneratedNumber(index < threadCount ? index : randomIndex)],
        status: getRandom(2) === 0 ? 'received' : 'sent',
        body: Array.from({ length: 1 + getRandom(3) }, () => pickItem(SENTENCES)).join(' '),
        createdAt: now - (index + 1) * 20 * MINUTE_MS,
      };
    }),
  );
}
