import { FULL_DISPLAY, type Size } from '@nearside/protocol/features/control';
import { useEffect, useRef, type CSSProperties } from 'react';
import { InputSurface } from './InputSurface';
import styles from './Stage.module.css';
import { StageNotice } from './StageNotice';
import { Toolbar } from './Toolbar';
import { VideoCanvas } from './VideoCanvas';
import type { ActiveState, Viewer } from './viewer';

export interface StageOptions {
  viewer: Viewer;
  onPopOut?(): void;
  /** Reports the picture's width divided by its height. */
  onAspectRatioChange?(aspectRatio: number): void;
}

/** The live picture with its toolbar. */
export function Stage({
  viewer,
  state,
  frameSize,
  onPopOut,
  onAspectRatioChange,
}: StageOptions & { state: ActiveState; frameSize: Size }) {
  const stageRef = useRef<HTMLDivElement>(null);
  const control = state.stream?.control;
  const region =
    control?.visibleApps?.find((app) => app.packageName === viewer.packageName)?.region ??
    FULL_DISPLAY;
  const aspectRatio = (region.width * frameSize.width) / (region.height * frameSize.height);
  const canControl = Boolean(control?.visibleApps);

  useEffect(() => onAspectRatioChange?.(aspectRatio), [aspectRatio, onAspectRatioChange]);

  return (
    <div ref={stageRef} className={styles.stage}>
      <div className={styles.area}>
        <Toolbar
          viewer={viewer}
          region={region}
          canNavigate={canControl}
          onFullScreen={() => void stageRef.current?.requestFullscreen()}
          onPopOut={onPopOut}
        />
        <div className={styles.screen} style={{ '--aspect-ratio': aspectRatio } as CSSProperties}>
          <VideoCanvas viewer={viewer} region={region} />
          {canControl && <InputSurface region={region} onInput={viewer.sendInput} />}
        </div>
      </div>
      <StageNotice viewer={viewer} state={state} />
    </div>
  );
}
