import { describe, expect, it } from 'vitest';
import { getAlertMode, MAX_ALERT_AGE_MS, selectForwarded } from './forwarding-rules';

const NOW = 1_000_000;
const createPosted = (fields = {}) => ({
  key: 'key',
  groupKey: 'group',
  appPackage: 'org.example.chat',
  title: 'Maya',
  text: 'Hello',
  postedAt: NOW,
  importance: 3,
  lines: [],
  ...fields,
});

describe('selectForwarded', () => {
  const selectKeys = (...fieldSets) =>
    selectForwarded(fieldSets.map(createPosted), () => false).map(({ key }) => key);

  it.each([
    ['of a foreground service', { isForegroundService: true }],
    ['that its app marked as local', { isLocalOnly: true }],
    ['of a media player', { category: 'transport' }],
    ['without text', { title: ' ', text: '' }],
  ])('leaves out a notification %s', (_kind, fields) => {
    expect(selectKeys(fields)).toEqual([]);
  });

  it('leaves out the summary of a group', () => {
    expect(selectKeys({ key: 'summary', isGroupSummary: true }, { key: 'child' })).toEqual([
      'child',
    ]);
  });

  it('keeps a summary without children', () => {
    expect(selectKeys({ key: 'summary', isGroupSummary: true })).toEqual(['summary']);
  });

  it('keeps the newest 1,000', () => {
    const keys = selectKeys(
      ...Array.from({ length: 1001 }, (_, index) => ({ key: index, postedAt: index })),
    );

    expect([keys.length, keys[0], keys.at(-1)]).toEqual([1000, 1000, 1]);
  });
});

describe('getAlertMode', () => {
  const getMode = (fields, isUpdate = false) =>
    getAlertMode(createPosted(fields), { now: NOW, isDoNotDisturbOn: false, isUpdate });

  it.each([
    ['is ongoing', { isOngoing: true }],
    ['is silent on the phone', { importance: 2 }],
    ['is older than a minute', { postedAt: NOW - MAX_ALERT_AGE_MS - 1 }],
  ])('has no alert for a notification that %s', (_kind, fields) => {
    expect(getMode(fields)).toBe('none');
  });

  it('alerts only for the first version of a notification that asks to alert once', () => {
    const fields = { isOnlyAlertOnce: true };

    expect([getMode(fields), getMode(fields, true)]).toEqual(['audible', 'none']);
  });

  it('alerts once and silently for a missed call that rang on the computer', () => {
    const posted = createPosted({ category: 'missed_call' });
    const modes = [false, true].map((isUpdate) =>
      getAlertMode(posted, { now: NOW, isUpdate, areCallsShared: true }),
    );

    expect(modes).toEqual(['silent', 'none']);
  });

  it('alerts for a missed call when calls are not shared', () => {
    expect(getMode({ category: 'missed_call' })).toBe('audible');
  });

  it('alerts for an update of a conversation that asks to alert once', () => {
    const lines = [{ sender: 'Maya', text: 'Hello', sentAt: NOW }];

    expect(getMode({ isOnlyAlertOnce: true, lines }, true)).toBe('audible');
  });
});
