import {
  createTextField,
  type SimulatedApp,
  type Widget,
} from '../../stand-ins/phone/display/types';

const TASK_LABELS = [
  'Book the ferry',
  'Call the dentist',
  'Buy oat milk',
  'Return library books',
  'Water the tomatoes',
  'Send Maya the photos',
  'Renew the bike insurance',
  'Fix the hallway lamp',
  'Plan Saturday’s hike',
  'Order printer ink',
  'Back up the laptop',
  'Pick up the parcel',
  'Descale the kettle',
  'Write to Grandpa',
  'Change the smoke alarm battery',
  'Sort the recycling',
];

/** A single-line field that hands its text to `onText` and empties itself. */
function createEntryWidget(id: string, label: string, onText: (text: string) => void): Widget {
  const field = createTextField();
  function onSubmit() {
    if (field.text) onText(field.text);
    Object.assign(field, createTextField());
  }
  return { id, role: 'field', label, field, onSubmit };
}

/** A click completes a task, and a long press deletes it. */
export function createTasksApp(): SimulatedApp {
  let tasks = TASK_LABELS.map((label, index) => ({ label, isChecked: index === 1 }));
  const entry = createEntryWidget('new-task', 'Add a task', (label) =>
    tasks.unshift({ label, isChecked: false }),
  );
  return {
    packageName: 'org.example.tasks',
    label: 'Errands',
    color: [13, 128, 104],
    glyph: 'check',
    getPage: () => ({
      title: 'Errands',
      widgets: [
        entry,
        { id: 'today', role: 'heading', label: 'This week' },
        ...tasks.map((task, index): Widget => ({
          id: `task-${index}`,
          role: 'checkbox',
          ...task,
          onClick: () => (task.isChecked = !task.isChecked),
          onLongClick: () => (tasks = tasks.filter((other) => other !== task)),
        })),
      ],
    }),
  };
}

export function createChatApp(): SimulatedApp {
  const messages: Pick<Widget, 'role' | 'label'>[] = [
    { role: 'incomingMessage', label: 'Are we still on for Saturday?' },
    { role: 'outgoingMessage', label: 'Yes! The 9:10 ferry' },
    { role: 'incomingMessage', label: 'I’ll bring the sandwiches' },
  ];
  const entry = createEntryWidget('message', 'Message', (label) =>
    messages.push({ role: 'outgoingMessage', label }),
  );
  return {
    packageName: 'org.example.chat',
    label: 'Chatter',
    color: [109, 64, 214],
    glyph: 'bubble',
    getPage: () => ({
      title: 'Island trip',
      widgets: [
        ...messages.map((message, index) => ({ id: `message-${index}`, ...message })),
        entry,
        { id: 'send', role: 'button', label: 'Send', onClick: entry.onSubmit },
      ],
    }),
  };
}

/** Its map follows a pinch. */
export function createMapsApp(): SimulatedApp {
  let destination = 'Harbour terminal';
  const entry = createEntryWidget('destination', 'Where to?', (text) => (destination = text));
  return {
    packageName: 'org.example.maps',
    label: 'Wayfarer',
    color: [205, 66, 52],
    glyph: 'pin',
    getPage: () => ({
      title: 'Wayfarer',
      widgets: [
        entry,
        { id: 'map', role: 'map', label: 'Map' },
        { id: 'route', role: 'row', label: destination, detail: '12 min on foot' },
      ],
    }),
  };
}

/** Any password signs in. */
export function createBankApp(): SimulatedApp {
  const userName = createTextField();
  const password = createTextField({ isPassword: true });
  let isRemembered = false;
  let isSignedIn = false;
  const signIn = () => (isSignedIn = password.text !== '');
  const listSignInWidgets = (): Widget[] => [
    { id: 'welcome', role: 'heading', label: 'Sign in to your account' },
    { id: 'user-name', role: 'field', label: 'User name', field: userName },
    { id: 'password', role: 'field', label: 'Password', field: password, onSubmit: signIn },
    {
      id: 'remember',
      role: 'switch',
      label: 'Remember me',
      isChecked: isRemembered,
      onClick: () => (isRemembered = !isRemembered),
    },
    { id: 'sign-in', role: 'button', label: 'Sign in', onClick: signIn },
  ];
  const listAccountWidgets = (): Widget[] => [
    { id: 'everyday', role: 'row', label: 'Everyday account', detail: '$1,284.20' },
    { id: 'savings', role: 'row', label: 'Savings', detail: '$6,050.00' },
    { id: 'sign-out', role: 'button', label: 'Sign out', onClick: () => (isSignedIn = false) },
  ];
  return {
    packageName: 'org.example.bank',
    label: 'Harbor Bank',
    color: [24, 72, 140],
    glyph: 'bars',
    getPage: () => ({
      title: isSignedIn ? 'Accounts' : 'Harbor Bank',
      widgets: isSignedIn ? listAccountWidgets() : listSignInWidgets(),
    }),
  };
}
