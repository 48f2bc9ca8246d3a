import { useEffect, useState, type ReactNode } from 'react';
import { IoEyeOutline, IoShieldCheckmarkOutline } from 'react-icons/io5';
import { Banner, Button } from '../../components';
import styles from './Stage.module.css';
import type { ActiveState, Viewer } from './viewer';

/** Longer than a transition between two apps, during which Android reports neither. */
const SHOW_DELAY_MS = 700;

function Delayed({ children }: { children: ReactNode }) {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isShown && <div className={styles.notice}>{children}</div>;
}

/** Says why the picture does not take input, or does not show the window's app. */
export function StageNotice({ viewer, state }: { viewer: Viewer; state: ActiveState }) {
  const control = state.stream?.control;
  if (!control) return null;

  if (!control.visibleApps) {
    return (
      <div className={styles.notice}>
        <Banner icon={IoEyeOutline} title="View only">
          {state.isLaunchDeferred && 'Tap Nearside’s notification on your phone to open the app. '}
          To control your phone from here, open Nearside on it, go to Settings, then Permissions,
          and grant Accessibility.
        </Banner>
      </div>
    );
  }
  if (control.inputRefusal === 'screen_protected') {
    return (
      <Delayed key="protected">
        <Banner
          tone="warning"
          icon={IoShieldCheckmarkOutline}
          title="Use your phone for this screen"
        >
          Nearside’s own screens and Android’s permission prompts cannot be controlled from a
          computer. Back still works.
        </Banner>
      </Delayed>
    );
  }
  if (
    viewer.packageName !== null &&
    !control.visibleApps.some((app) => app.packageName === viewer.packageName)
  ) {
    return (
      <Delayed key="hidden">
        <Banner
          title="Your phone is showing something else"
          action={
            <Button size="small" onClick={viewer.launchApp}>
              Show the app
            </Button>
          }
        />
      </Delayed>
    );
  }
  return null;
}
