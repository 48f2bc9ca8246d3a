import { MINUTE_MS } from '@nearside/protocol';
import type { SimulatedPhone } from '../stand-ins/phone';
import type { NewAction, NewNotification } from '../stand-ins/phone/notification-listener';
import { PEOPLE } from './contacts';
import { drawPortrait } from './drawings';

export const CHAT_APP = { appPackage: 'org.example.chat', appLabel: 'Chatter' };
export const BANK_APP = { appPackage: 'org.example.bank', appLabel: 'Harbor Bank' };
export const GALLERY_APP = { appPackage: 'org.example.gallery', appLabel: 'Gallery' };
const MAIL_APP = { appPackage: 'org.example.mail', appLabel: 'Postbox' };
const WEATHER_APP = { appPackage: 'org.example.weather', appLabel: 'Skyline Weather' };
const BIKE_APP = { appPackage: 'org.example.bikes', appLabel: 'Vélo Cité' };

export const CHAT_ACTIONS: NewAction[] = [
  { label: 'Reply', input: 'text' },
  { label: 'Mark as read' },
];
const MAIL_ACTIONS: NewAction[] = [{ label: 'Archive' }, { label: 'Reply', startsActivity: true }];

function listSampleNotifications(now: number): NewNotification[] {
  const getPastTime = (minuteCount: number) => now - minuteCount * MINUTE_MS;
  const { maya, daniel, priya, yuki } = PEOPLE;
  const createMail = (title: string, text: string, minuteCount: number) => ({
    ...MAIL_APP,
    title,
    text,
    postedAt: getPastTime(minuteCount),
    actions: MAIL_ACTIONS,
  });

  return [
    {
      ...CHAT_APP,
      title: maya.name,
      postedAt: getPastTime(2),
      lines: [
        { sender: maya.name, text: 'Found a spot by the water', sentAt: getPastTime(3) },
        { sender: maya.name, text: 'Does 7:30 still work for you?', sentAt: getPastTime(2) },
      ],
      actions: CHAT_ACTIONS,
      image: { id: 'maya', draw: () => drawPortrait(maya.portrait) },
    },
    {
      ...BANK_APP,
      title: 'Confirm your sign-in',
      text: 'Your security code is 482913. Do not share it.',
      postedAt: getPastTime(4),
    },
    {
      ...CHAT_APP,
      title: 'Saturday ferry',
      postedAt: getPastTime(18),
      lines: [
        { sender: daniel.name, text: 'Who has the tickets?', sentAt: getPastTime(25) },
        { sender: null, text: 'I do, all five', sentAt: getPastTime(22) },
        { sender: yuki.name, text: 'ありがとう！', sentAt: getPastTime(20) },
        { sender: priya.name, text: 'I’ll bring the sandwiches', sentAt: getPastTime(18) },
      ],
      actions: CHAT_ACTIONS,
      image: { id: 'priya', draw: () => drawPortrait(priya.portrait) },
    },
    {
      ...BIKE_APP,
      title: 'Ride in progress',
      text: 'Bike 214, unlocked at Market Square',
      postedAt: getPastTime(9),
      isOngoing: true,
    },
    createMail(
      'Harbour Ferries',
      'Your booking for Saturday\nBoarding for the 9:10 crossing opens at Pier 4 thirty minutes before departure. Bicycles travel free on the lower deck, and the café opens once we leave the harbour.',
      41,
    ),
    createMail('City Library', 'Two books are due on Friday', 95),
    createMail('Tom Lindqvist', 'Photos from the ridge walk', 150),
    createMail('Brightside Dental', 'Your check-up is next Tuesday at 10:15', 260),
    {
      ...WEATHER_APP,
      title: 'Light rain from 6 pm',
      text: '17° this evening, clearing overnight',
      postedAt: getPastTime(180),
      importance: 2,
    },
  ];
}

export function loadSampleNotifications({ notificationListener, scheduler }: SimulatedPhone): void {
  listSampleNotifications(scheduler.getWallTime()).forEach(notificationListener.post);
}
