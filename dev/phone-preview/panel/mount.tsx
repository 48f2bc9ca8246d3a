import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import type { Simulation } from '../simulation';
import { SECTIONS } from './sections';
import { SystemOverlay } from './SystemOverlay';

/**
 * Draws the panel into panel.html, which frames the app so that its window has a phone's size.
 * Does nothing when the app is opened without that page.
 */
export function mountPanel(simulation: Simulation): void {
  const panelElement = window.parent.document.getElementById('panel');
  const overlayElement = window.parent.document.getElementById('system-ui');
  if (!panelElement || !overlayElement) return;

  // A root keeps event listeners on its element, so each load of the frame takes new elements.
  const [panel, overlay] = [panelElement, overlayElement].map((element) => {
    const container = element.ownerDocument.createElement('div');
    element.replaceChildren(container);
    return container;
  }) as [HTMLElement, HTMLElement];

  createRoot(panel).render(
    <>
      {SECTIONS.map((Section, index) => (
        <Section key={index} {...simulation} />
      ))}
      {createPortal(<SystemOverlay {...simulation} />, overlay)}
    </>,
  );
}
