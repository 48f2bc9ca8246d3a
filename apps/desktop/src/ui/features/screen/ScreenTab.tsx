import { IoOpenOutline, IoPlay } from 'react-icons/io5';
import { openWindow, type PhoneProps } from '../../app';
import { Button, EmptyState } from '../../components';
import { ControlsHelp } from './ControlsHelp';
import { getViewer, type Viewer } from './viewer';
import { ViewerPane } from './ViewerPane';
import styles from './ViewerPane.module.css';

const openScreenWindow = (pairingId: string) => openWindow('screen', pairingId);

/** The tab's viewer stays open until the window's has joined, so that the stream continues. */
function moveToWindow(viewer: Viewer) {
  const getViewerCount = () => {
    const state = viewer.store.getState();
    return (state.status === 'active' && state.stream?.viewerCount) || 0;
  };
  const initialCount = getViewerCount();
  if (!openScreenWindow(viewer.pairingId)) return;
  const unsubscribe = viewer.store.subscribe(() => {
    const viewerCount = getViewerCount();
    if (viewerCount === initialCount) return;
    unsubscribe();
    if (viewerCount > initialCount) viewer.close();
  });
}

export function ScreenTab({ pairingId }: PhoneProps) {
  const viewer = getViewer(pairingId);
  return (
    <ViewerPane viewer={viewer} onPopOut={() => moveToWindow(viewer)}>
      <div className={styles.introduction}>
        <EmptyState
          illustration="screen"
          title="Use your phone from here"
          description="See its screen and control it with your mouse and keyboard. Your phone asks for your permission each time."
        >
          <Button variant="primary" icon={IoPlay} onClick={viewer.start}>
            Show my screen
          </Button>
          <Button icon={IoOpenOutline} onClick={() => openScreenWindow(pairingId)}>
            Open in a window
          </Button>
        </EmptyState>
        <div className={styles.help}>
          <ControlsHelp />
        </div>
      </div>
    </ViewerPane>
  );
}
