import { NearsideNodeTree } from '../../modules/nearside-node-tree';
import { createNodeTrees } from '../../src/platform/android/node-trees';

jest.mock('../../modules/nearside-node-tree', () => ({
  NearsideNodeTree: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

test('an action reaches the native module with its node id', async () => {
  await createNodeTrees().performAction(7, 'click');

  expect(NearsideNodeTree.performAction).toHaveBeenCalledWith(7, 'click');
});

test('a listener receives the text of announcements until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createNodeTrees().onAnnouncement(listener);

  NearsideNodeTree.emit('onAnnouncement', { text: 'Saved' });
  unsubscribe();
  NearsideNodeTree.emit('onAnnouncement', { text: 'Deleted' });

  expect(listener.mock.calls).toEqual([['Saved']]);
});
