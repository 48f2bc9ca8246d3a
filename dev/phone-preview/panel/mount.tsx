import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import type { Simulation } from '../simulation';
import { OVERLAYS, SECTIONS } from './sections';

/** React keeps event listeners on its container, so each load of the frame takes a new one. */
function createContainer(parent: HTMLElement): HTMLElement {
  const container = parent.ownerDocument.createElement('div');
  parent.replaceChildren(container);
  return container;
}

/**
 * Draws the panel into panel.html, which frames the app so that its window has a phone's size.
 * Does nothing when the app is opened without that page.
 */
export function mountPanel(simulation: Simulation): void {
  const panelElement = window.parent.document.getElementById('panel');
  const overlayElement = window.parent.document.getElementById('system-ui');
  if (!panelElement || !overlayElement) return;

  createRoot(createContainer(panelElement)).render(
    <>
      {SECTIONS.map((Section, index) => (
        <Section key={index} {...simulation} />
      ))}
      {createPortal(
        OVERLAYS.map((Overlay, index) => <Overlay key={index} {...simulation} />),
        createContainer(overlayElement),
      )}
    </>,
  );
}
