import { clamp, type NavigationAction, type Size } from '@nearside/protocol/features/control';
import { createStore } from 'zustand/vanilla';
import { createSignal } from '../../signal';
import type { StandInContext } from '../context';
import { layOutWindow, PORTRAIT_SIZE, splitDisplay } from './layout';
import {
  createLauncherPage,
  createShadePage,
  NEARSIDE_APP,
  PERMISSION_PROMPT_APP,
} from './system-apps';
import type { Scene, SimulatedApp, SimulatedWindow, Widget, WindowState } from './types';

const INITIAL_WINDOW_STATE: WindowState = { scrollOffset: 0, zoom: 1, focusedWidgetId: null };
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 4;

export type DisplayStandIn = ReturnType<typeof createDisplayStandIn>;

/** The phone's screen: a launcher and apps made of widgets, which input changes. */
export function createDisplayStandIn({ lifecycle, permissions }: StandInContext) {
  const store = createStore(() => ({
    isLandscape: false,
    installedApps: [NEARSIDE_APP],
    /** One app, or two in a split screen. Empty on the home screen. */
    openApps: [] as SimulatedApp[],
    focusedApp: null as SimulatedApp | null,
    recentApps: [] as SimulatedApp[],
  }));
  /** By app and page title. */
  const windowStates = new Map<string, WindowState>();
  const changed = createSignal();
  const homePage = createLauncherPage('Home', () => store.getState().installedApps, openApp);
  const recentsPage = createLauncherPage('Recent apps', () => store.getState().recentApps, openApp);

  const shadePage = createShadePage();

  const findApp = (packageName: string | null) =>
    store.getState().installedApps.find((app) => app.packageName === packageName);
  const getWindowKey = (app: SimulatedApp) => `${app.packageName} ${app.getPage().title}`;
  const getWindowState = (app: SimulatedApp) =>
    windowStates.get(getWindowKey(app)) ?? INITIAL_WINDOW_STATE;

  function updateWindow({ app }: SimulatedWindow, change: Partial<WindowState>) {
    windowStates.set(getWindowKey(app), { ...getWindowState(app), ...change });
    changed.emit();
  }

  function showApps(openApps: SimulatedApp[]) {
    store.setState({ openApps, focusedApp: openApps.at(-1) ?? null });
    lifecycle.setAppOpen(false);
  }

  /** Returns false when the app is not installed. */
  function openApp(packageName: string, adjacentPackageName: string | null = null): boolean {
    const app = findApp(packageName);
    if (!app) return false;
    if (app === NEARSIDE_APP) {
      lifecycle.setAppOpen(true);
      return true;
    }
    store.setState(({ recentApps }) => ({ recentApps: [...new Set([app, ...recentApps])] }));
    showApps([...new Set([findApp(adjacentPackageName) ?? app, app])]);
    return true;
  }

  function listVisibleApps(): SimulatedApp[] {
    if (permissions.promptStore.getState().prompt) return [PERMISSION_PROMPT_APP];
    if (lifecycle.store.getState().isAppOpen) return [NEARSIDE_APP];
    const { openApps } = store.getState();
    return openApps.length > 0 ? openApps : [homePage];
  }

  function getSize(): Size {
    const { width, height } = PORTRAIT_SIZE;
    return store.getState().isLandscape ? { width: height, height: width } : PORTRAIT_SIZE;
  }

  function layOutWindows(): SimulatedWindow[] {
    const apps = listVisibleApps();
    const { panes } = splitDisplay(getSize(), apps.length);
    return apps.map((app, index) =>
      layOutWindow(
        app,
        panes[index]!,
        getWindowState(app),
        apps.length === 1 || app === store.getState().focusedApp,
      ),
    );
  }

  function goBack() {
    const { openApps, focusedApp } = store.getState();
    if (lifecycle.store.getState().isAppOpen) showApps(openApps);
    else if (focusedApp?.goBack?.()) changed.emit();
    else showApps(openApps.filter((app) => app !== focusedApp));
  }

  for (const source of [store, lifecycle.store, permissions.promptStore])
    source.subscribe(() => changed.emit());

  return {
    store,
    findApp,
    openApp,
    /** In dp. */
    getSize,
    layOutWindows,
    getScene: (): Scene => ({ ...getSize(), windows: layOutWindows() }),
    onChange: changed.subscribe,
    /** Call it after changing an app's own state. */
    notifyChange: () => changed.emit(),

    install: (app: SimulatedApp) =>
      store.setState(({ installedApps }) => ({ installedApps: [...installedApps, app] })),
    uninstall: (packageName: string) =>
      store.setState(({ installedApps }) => ({
        installedApps: installedApps.filter((app) => app.packageName !== packageName),
      })),
    setLandscape: (isLandscape: boolean) => store.setState({ isLandscape }),

    navigate(action: NavigationAction) {
      if (action === 'back') goBack();
      if (action === 'home') showApps([]);
      if (action === 'recents') showApps([recentsPage]);
      if (action === 'notifications') showApps([shadePage]);
    },
    focusWindow: ({ app }: SimulatedWindow) => store.setState({ focusedApp: app }),
    clickWidget(window: SimulatedWindow, widget: Widget) {
      if (widget.field) updateWindow(window, { focusedWidgetId: widget.id });
      widget.onClick?.();
      changed.emit();
    },
    /** A positive `deltaDp` reveals content below. */
    scrollWindow(window: SimulatedWindow, deltaDp: number) {
      updateWindow(window, {
        scrollOffset: clamp(
          getWindowState(window.app).scrollOffset + deltaDp,
          0,
          window.maxScrollOffset,
        ),
      });
    },
    zoomWindow(window: SimulatedWindow, scale: number) {
      updateWindow(window, {
        zoom: clamp(getWindowState(window.app).zoom * scale, MIN_ZOOM, MAX_ZOOM),
      });
    },
  };
}
