import { DAY_MS, MINUTE_MS } from '@nearside/protocol';
import { expect, it } from 'vitest';
import { buildTimeline } from './timeline';

const NOON = new Date(2027, 0, 11, 12).getTime();

const createMessage = (id, fields = {}) => ({
  id,
  status: 'sent',
  sender: null,
  body: 'OK',
  attachments: [],
  createdAt: NOON,
  ...fields,
});
const createItem = (id, fields = {}) => ({
  id,
  status: 'sent',
  body: 'OK',
  pictureCount: 0,
  createdAt: NOON,
  startedAt: NOON,
  ...fields,
});
const listIds = (messages, outbox) => buildTimeline(messages, outbox).map(({ id }) => id);

it('replaces a sent text with the phone’s copy', () => {
  expect(listIds([createMessage('copy')], [createItem('text')])).toEqual(['copy']);
});

it('hides the phone’s copy of a failed text', () => {
  expect(
    listIds(
      [createMessage('copy', { status: 'failed' })],
      [createItem('text', { status: 'failed' })],
    ),
  ).toEqual(['text']);
});

it('does not take an earlier equal message for the copy', () => {
  expect(
    listIds([createMessage('earlier', { createdAt: NOON - MINUTE_MS })], [createItem('text')]),
  ).toEqual(['earlier', 'text']);
});

it('shows two equal texts twice while only one has a copy', () => {
  expect(
    listIds([createMessage('copy')], [createItem('first'), createItem('second')]),
  ).toHaveLength(2);
});

it('puts a queued text last although the computer’s clock is behind', () => {
  const item = createItem('text', {
    status: 'queued',
    createdAt: NOON - MINUTE_MS,
    startedAt: null,
  });
  expect(listIds([createMessage('stored')], [item])).toEqual(['stored', 'text']);
});

it('starts a day at the first message of each date', () => {
  const messages = [NOON - DAY_MS, NOON, NOON + 1].map((createdAt) =>
    createMessage('id', { createdAt }),
  );
  expect(buildTimeline(messages, []).map(({ startsDay }) => startsDay)).toEqual([
    true,
    true,
    false,
  ]);
});
