import { NearsideNodeTree } from '../../../modules/nearside-node-tree';
import type { NodeTrees } from '../node-trees';
import { toUnsubscribe } from './subscription';

export function createNodeTrees(): NodeTrees {
  return {
    readTree: () => NearsideNodeTree.readTree(),
    performAction: (nodeId, action) => NearsideNodeTree.performAction(nodeId, action),
    onChange: (listener) => toUnsubscribe(NearsideNodeTree.addListener('onChange', listener)),
    onAnnouncement: (listener) =>
      toUnsubscribe(NearsideNodeTree.addListener('onAnnouncement', ({ text }) => listener(text))),
  };
}
