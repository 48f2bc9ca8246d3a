import type { DisplayStandIn } from '../../stand-ins/phone/display';
import { createBankApp, createChatApp, createMapsApp, createTasksApp } from './interactive-apps';
import { createListApp } from './list-app';

// prettier-ignore
const LIST_APPS: Parameters<typeof createListApp>[] = [
  [{ packageName: 'org.example.mail', label: 'Postbox', color: [32, 112, 214], glyph: 'envelope' },
    [['Ferry tickets', 'Your booking for Saturday'], ['Library', 'Two books are due on Friday']]],
  [{ packageName: 'org.example.weather', label: 'Skyline Weather', color: [214, 122, 10], glyph: 'sun' },
    [['Today', 'Sunny, 21°'], ['Tomorrow', 'Light rain, 17°'], ['Saturday', 'Clear, 23°']]],
  [{ packageName: 'org.example.music', label: 'Tempo', color: [206, 44, 116], glyph: 'note' },
    [['Morning mix', '24 songs'], ['Deep focus', '41 songs']]],
  [{ packageName: 'org.example.clock', label: 'Clock', color: [58, 66, 92], glyph: 'clock' },
    [['Weekdays', '6:45'], ['Ferry', '7:30 on Saturday']]],
  [{ packageName: 'org.example.video', label: 'Reel', color: [190, 36, 48], glyph: 'play' },
    [['Sourdough basics', '14 min'], ['Coastal trails', '22 min']]],
  [{ packageName: 'org.example.gallery', label: 'Gallery', color: [14, 140, 168], glyph: 'mountain' },
    [['Camera', '412 photos'], ['Screenshots', '38 photos']]],
  [{ packageName: 'org.example.home', label: 'Hearth Smart Home and Garden', color: [150, 98, 44], glyph: 'house' },
    [['Living room', '20.5°, lights on'], ['Garden', 'Watering at 19:00']]],
  [{ packageName: 'org.example.bikes', label: 'Vélo Cité', color: [74, 140, 38], glyph: 'wheels' },
    [['Market Square', '7 bikes'], ['Harbour', '2 bikes']]],
  [{ packageName: 'org.example.memo', label: 'メモ帳', color: [164, 128, 8], glyph: 'lines' },
    [['買い物リスト', '牛乳、卵、お茶']]],
];

export function loadSampleApps({ display }: { display: DisplayStandIn }): void {
  const interactiveApps = [createTasksApp(), createChatApp(), createMapsApp(), createBankApp()];
  [...interactiveApps, ...LIST_APPS.map((args) => createListApp(...args))].forEach(display.install);
}
