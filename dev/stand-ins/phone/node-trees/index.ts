import type { NodeAction, NodeTrees } from '@nearside/phone/src/platform/node-trees';
import { createStore } from 'zustand/vanilla';
import { createSignal } from '../../signal';
import type { StandInContext } from '../context';
import type { DisplayStandIn } from '../display';
import type { PlacedWidget, SimulatedWindow } from '../display/types';
import { createNode, createWidgetNode } from './widget-nodes';

/** Returns how far `window` must scroll to show all of `widget`. */
function getRevealDistance({ viewport }: SimulatedWindow, { bounds }: PlacedWidget): number {
  const overflow = bounds.y + bounds.height - (viewport.y + viewport.height);
  return Math.min(0, bounds.y - viewport.y) + Math.max(0, overflow);
}

/** Derives node trees from the widgets of `display`, so that they agree with the mirrored picture. */
export function createNodeTreesStandIn({ permissions }: StandInContext, display: DisplayStandIn) {
  /** An app that draws on a canvas, such as a game, exposes no nodes. */
  const store = createStore(() => ({ isCanvasDrawn: false }));
  const announced = createSignal<[text: string]>();
  const nodeIds = new Map<string, number>();

  function getId(...path: string[]): number {
    const key = JSON.stringify(path);
    if (!nodeIds.has(key)) nodeIds.set(key, nodeIds.size + 1);
    return nodeIds.get(key)!;
  }
  const getNodeId = ({ app, title }: SimulatedWindow, ...path: string[]) =>
    getId(app.packageName, title, ...path);

  function findFocusedWindow(): SimulatedWindow | undefined {
    if (!permissions.isGranted('accessibility')) return undefined;
    return display.layOutWindows().find(({ isFocused }) => isFocused);
  }

  function listContentNodes(window: SimulatedWindow) {
    const visibleWidgets = window.widgets.filter(
      (widget) => Math.abs(getRevealDistance(window, widget)) < widget.bounds.height,
    );
    const title = { className: 'android.widget.TextView', text: window.title, isHeading: true };
    return [
      createNode(getNodeId(window, 'title'), title),
      createNode(getNodeId(window, 'list'), {
        className: 'androidx.recyclerview.widget.RecyclerView',
        isCollection: true,
        isFocusable: true,
        canScrollForward: window.scrollOffset < window.maxScrollOffset,
        canScrollBackward: window.scrollOffset > 0,
        children: visibleWidgets.map((widget) =>
          createWidgetNode(widget, widget.id === window.focusedWidgetId, (viewName) =>
            getNodeId(window, widget.id, viewName),
          ),
        ),
      }),
    ];
  }

  function performListAction(window: SimulatedWindow, action: NodeAction): boolean {
    if (action !== 'scrollForward' && action !== 'scrollBackward') return false;
    display.scrollWindow(window, (action === 'scrollForward' ? 1 : -1) * window.viewport.height);
    return true;
  }

  function performWidgetAction(window: SimulatedWindow, widget: PlacedWidget, action: NodeAction) {
    const supportedActions = widget.field ? ['click', 'focus'] : widget.onClick ? ['click'] : [];
    if (action === 'showOnScreen') {
      display.scrollWindow(window, getRevealDistance(window, widget));
    } else if (action === 'longClick' && widget.onLongClick) {
      widget.onLongClick();
      display.notifyChange();
    } else if (supportedActions.includes(action)) {
      display.clickWidget(window, widget);
    } else {
      return false;
    }
    return true;
  }

  const nodeTrees: NodeTrees = {
    async readTree() {
      const window = findFocusedWindow();
      if (!window) return null;
      const children = store.getState().isCanvasDrawn ? [] : listContentNodes(window);
      return {
        windowId: getId(window.app.packageName),
        title: window.title,
        root: createNode(getNodeId(window), { children }),
      };
    },
    async performAction(nodeId, action) {
      const window = findFocusedWindow();
      if (!window) return false;
      if (nodeId === getNodeId(window, 'list')) return performListAction(window, action);
      const widget = window.widgets.find(({ id }) => getNodeId(window, id, 'root') === nodeId);
      return widget !== undefined && performWidgetAction(window, widget, action);
    },
    onChange: display.onChange,
    onAnnouncement: announced.subscribe,
  };

  return {
    ...nodeTrees,
    store,
    showToast: (text: string) => announced.emit(text),
    setCanvasDrawn(isCanvasDrawn: boolean) {
      store.setState({ isCanvasDrawn });
      display.notifyChange();
    },
  };
}
