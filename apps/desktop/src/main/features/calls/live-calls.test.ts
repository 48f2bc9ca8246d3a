import { expect, test } from 'vitest';
import { convertGatewayCalls, findGateway, mergeCalls } from './live-calls';

const createGateway = (id, name) => ({ id, name, calls: [] });
const createCall = (fields) => ({ id: '1', number: '+12025550143', answeredAt: null, ...fields });

test('the only gateway is the phone, whatever its name', () => {
  expect(findGateway([createGateway('a', 'Old name')], 'Pixel')?.id).toBe('a');
});

test('among several gateways the name identifies the phone', () => {
  expect(
    findGateway([createGateway('a', 'Galaxy'), createGateway('b', 'Pixel')], 'Pixel')?.id,
  ).toBe('b');
});

test('two gateways with one name identify neither', () => {
  expect(
    findGateway([createGateway('a', 'Pixel'), createGateway('b', 'Pixel')], 'Pixel'),
  ).toBeNull();
});

test('a call keeps its answer time on hold', () => {
  const previousCalls = [createCall({ state: 'active', answeredAt: 1000 })];
  expect(convertGatewayCalls([createCall({ state: 'held' })], previousCalls, 5000)).toMatchObject([
    { answeredAt: 1000 },
  ]);
});

test('a call that moves to Bluetooth keeps the phone’s answer time', () => {
  const gatewayCalls = convertGatewayCalls([createCall({ state: 'active' })], [], 5000);
  expect(
    mergeCalls([createCall({ state: 'active', answeredAt: 1000 })], gatewayCalls),
  ).toMatchObject([{ answeredAt: 1000 }]);
});
