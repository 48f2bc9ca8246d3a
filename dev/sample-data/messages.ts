import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nearside/protocol';
import type { SimulatedPhone } from '../stand-ins/phone';
import { PERSONAL_SIM, WORK_SIM } from '../stand-ins/phone/sms/sms-radio';
import type { StoredPicture } from '../stand-ins/phone/sms/sms-store';
import { PEOPLE } from './contacts';
import { drawLandscape } from './drawings';

const { maya, daniel, mom, priya, tom, yuki, layla, jose, olivia, dentist } = PEOPLE;
const ME = null;

type Line = [
  sender: { number: string } | typeof ME,
  ageMs: number,
  body: string,
  picture?: StoredPicture,
];

interface SampleThread {
  lines: Line[];
  unreadCount?: number;
  simId?: number;
}

const bank = { number: 'MyBank' };
const parcel = { number: 'Parcel' };
const neighbor = { number: '+12025550135' };

const THREADS: SampleThread[] = [
  {
    lines: [
      [maya, DAY_MS + 50 * MINUTE_MS, 'Made it to the top! 🥾'],
      [maya, DAY_MS + 49 * MINUTE_MS, '', () => drawLandscape('sunset')],
      [ME, DAY_MS + 40 * MINUTE_MS, 'Wow. Worth the early start?'],
      [maya, DAY_MS + 38 * MINUTE_MS, 'Ask my legs tomorrow'],
      [ME, 25 * MINUTE_MS, 'How are the legs? Still on for dinner?'],
      [maya, 5 * MINUTE_MS, 'They have filed a complaint'],
      [maya, 4 * MINUTE_MS, 'But yes! Does 7:30 at the noodle place work?'],
    ],
    unreadCount: 2,
  },
  {
    lines: [
      [bank, 9 * DAY_MS, 'Your January statement is ready in the app.'],
      [
        bank,
        12 * MINUTE_MS,
        'Your MyBank verification code is 482913. We will never call to ask for it.',
      ],
    ],
    unreadCount: 1,
  },
  {
    lines: [
      [
        priya,
        3 * HOUR_MS,
        'Cabin is booked for the 23rd. This is the view from the porch',
        () => drawLandscape('morning'),
      ],
      [tom, 170 * MINUTE_MS, 'I can drive, there is room for four'],
      [ME, 165 * MINUTE_MS, 'I will take care of the food'],
      [daniel, 48 * MINUTE_MS, 'Bringing the board games. No Monopoly this time'],
    ],
  },
  {
    lines: [
      [mom, 2 * DAY_MS, 'Did the parcel arrive?'],
      [ME, 2 * DAY_MS - HOUR_MS, 'It did, thank you! The scarf is lovely'],
      [mom, 2 * HOUR_MS, 'Call me when you have a minute. Nothing urgent ❤️'],
    ],
    unreadCount: 1,
  },
  {
    lines: [
      [daniel, 6 * HOUR_MS, 'Slides for Thursday: https://example.com/q1-review'],
      [ME, 5 * HOUR_MS, 'Thanks, I will read them on the train'],
    ],
    simId: WORK_SIM.id,
  },
  { lines: [[parcel, DAY_MS + 3 * HOUR_MS, 'Your parcel arrives tomorrow between 10 and 12.']] },
  { lines: [[yuki, 2 * DAY_MS + HOUR_MS, '来週そちらに行きます。ランチしませんか？']] },
  {
    lines: [
      [dentist, 3 * DAY_MS, 'Reminder: check-up on Friday at 9:15. Reply C to confirm.'],
      [ME, 3 * DAY_MS - HOUR_MS, 'C'],
    ],
  },
  { lines: [[layla, 4 * DAY_MS, 'وصلت بالسلامة، شكراً على كل شيء!']] },
  { lines: [[neighbor, 6 * DAY_MS, 'Hi, this is Sam from 4B. I took in a package for you.']] },
  { lines: [[jose, 12 * DAY_MS, '¡Feliz año! Nos vemos en marzo.']] },
  { lines: [[olivia, 40 * DAY_MS, 'Landed at Heathrow. It is raining, naturally.']] },
];

export function loadSampleMessages(phone: SimulatedPhone): void {
  const now = phone.scheduler.getWallTime();
  phone.smsRadio.setSims([PERSONAL_SIM, WORK_SIM]);
  for (const { lines, unreadCount = 0, simId = PERSONAL_SIM.id } of THREADS) {
    const addresses = [...new Set(lines.flatMap(([sender]) => sender?.number ?? []))];
    phone.smsStore.addMessages(
      lines.map(([sender, ageMs, body, picture], index) => ({
        addresses,
        status: sender ? 'received' : 'sent',
        sender: sender?.number,
        body,
        createdAt: now - ageMs,
        isRead: index < lines.length - unreadCount,
        simId,
        pictures: picture ? [picture] : [],
      })),
    );
  }
}
