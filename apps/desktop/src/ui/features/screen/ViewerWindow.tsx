import { useEffect, useRef } from 'react';
import { IoPlay } from 'react-icons/io5';
import { useRefusal, type PhoneProps } from '../../app';
import { Button, EmptyState } from '../../components';
import { DropOverlay } from '../files/DropOverlay';
import { getViewer } from './viewer';
import { ViewerPane } from './ViewerPane';

const PICTURE_SHORT_EDGE = 400;
/** The stage's padding and toolbar. */
const STAGE_MARGIN = { width: 84, height: 24 };

/** Gives the window the shape of the picture. Browsers ignore this for a window with tabs. */
function fitWindow(aspectRatio: number) {
  if (document.fullscreenElement) return;
  const maxHeight = screen.availHeight - (outerHeight - innerHeight) - STAGE_MARGIN.height;
  const height = Math.min(PICTURE_SHORT_EDGE / Math.min(aspectRatio, 1), maxHeight);
  resizeBy(
    height * aspectRatio + STAGE_MARGIN.width - innerWidth,
    height + STAGE_MARGIN.height - innerHeight,
  );
}

/** Shows the whole screen, or the app `packageName`, as soon as the phone allows it. */
export function ViewerWindow({
  pairingId,
  packageName = null,
}: PhoneProps & { packageName?: string | null }) {
  const viewer = getViewer(pairingId, packageName);
  const isAvailable =
    useRefusal(pairingId, packageName === null ? 'screen' : 'apps', { isLanOnly: true }) === null;

  const hasStarted = useRef(false);

  useEffect(() => {
    if (!isAvailable || hasStarted.current) return;
    hasStarted.current = true;
    viewer.start();
  }, [viewer, isAvailable]);

  return (
    <>
      <ViewerPane viewer={viewer} onAspectRatioChange={fitWindow}>
        <EmptyState illustration="screen" title="Your screen is not being shared">
          <Button variant="primary" icon={IoPlay} onClick={viewer.start}>
            Start
          </Button>
        </EmptyState>
      </ViewerPane>
      <DropOverlay pairingId={pairingId} />
    </>
  );
}
