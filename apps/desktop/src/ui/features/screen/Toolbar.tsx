import type { NavigationAction, Rect } from '@nearside/protocol/features/control';
import type { IconType } from 'react-icons';
import {
  IoCameraOutline,
  IoChevronBack,
  IoContractOutline,
  IoEllipseOutline,
  IoExpandOutline,
  IoHelpCircleOutline,
  IoNotificationsOutline,
  IoOpenOutline,
  IoPaperPlaneOutline,
  IoSquareOutline,
  IoStop,
} from 'react-icons/io5';
import { IconButton, Popover, useFullScreenElement } from '../../components';
import { chooseAndSendFiles } from '../files/send-files';
import { ControlsHelp } from './ControlsHelp';
import { saveScreenshot } from './screenshot';
import styles from './Stage.module.css';
import type { Viewer } from './viewer';

const NAVIGATION_BUTTONS: { action: NavigationAction; label: string; icon: IconType }[] = [
  { action: 'back', label: 'Back', icon: IoChevronBack },
  { action: 'home', label: 'Home', icon: IoEllipseOutline },
  { action: 'recents', label: 'Recent apps', icon: IoSquareOutline },
  { action: 'notifications', label: 'Notification shade', icon: IoNotificationsOutline },
];

interface ToolbarProps {
  viewer: Viewer;
  region: Rect;
  canNavigate: boolean;
  onFullScreen(): void;
  /** Absent in a window of its own. */
  onPopOut?(): void;
}

export function Toolbar({ viewer, region, canNavigate, onFullScreen, onPopOut }: ToolbarProps) {
  const isFullScreen = useFullScreenElement() !== null;
  // The other buttons would take an app window's app off the screen.
  const navigationButtons = NAVIGATION_BUTTONS.filter(
    ({ action }) => viewer.packageName === null || action === 'back',
  );

  function takeScreenshot() {
    const frame = viewer.getLatestFrame();
    if (frame) saveScreenshot(frame, region);
  }

  return (
    <div
      role="group"
      aria-label="Phone controls"
      className={styles.toolbar}
      // A click leaves the focus on the picture, so that typing still reaches the phone.
      onMouseDown={(event) => event.preventDefault()}
    >
      {navigationButtons.map(({ action, label, icon }) => (
        <IconButton
          key={action}
          icon={icon}
          label={label}
          disabled={!canNavigate}
          onClick={() => viewer.sendInput({ type: 'navigate', action })}
        />
      ))}
      <hr />
      <IconButton icon={IoCameraOutline} label="Save a screenshot" onClick={takeScreenshot} />
      <IconButton
        icon={IoPaperPlaneOutline}
        label="Send files"
        onClick={() => chooseAndSendFiles(viewer.pairingId, 'files')}
      />
      {isFullScreen ? (
        <IconButton
          icon={IoContractOutline}
          label="Exit full screen"
          onClick={() => void document.exitFullscreen()}
        />
      ) : (
        <IconButton icon={IoExpandOutline} label="Full screen" onClick={onFullScreen} />
      )}
      {onPopOut && (
        <IconButton icon={IoOpenOutline} label="Open in its own window" onClick={onPopOut} />
      )}
      <Popover
        label="Controls"
        placement="left"
        renderTrigger={(props) => (
          <IconButton icon={IoHelpCircleOutline} label="Controls" {...props} />
        )}
      >
        {() => <ControlsHelp />}
      </Popover>
      <hr />
      <IconButton
        icon={IoStop}
        label="Stop sharing"
        variant="danger"
        onClick={viewer.stopSharing}
      />
    </div>
  );
}
