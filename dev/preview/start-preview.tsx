import { createRoot } from 'react-dom/client';

import { registerApp } from '../../src/register-app';
import { ControlPanel } from './control-panel';
import { createPreviewServices } from './preview-services';
import { SystemOverlay } from './system-overlay';
import './preview.css';

const DELIVERY_INTERVAL_MS = 250;
const TAP_SLOP_PX = 10;

export function startPreview(): void {
  const services = createPreviewServices();
  registerApp(services);
  ignoreClicksAfterDrags();
  setInterval(services.notifications.deliverDueAlerts, DELIVERY_INTERVAL_MS);

  // A React root of its own, so that the app contains nothing of the preview.
  const container = document.body.appendChild(document.createElement('div'));
  container.id = 'preview';
  createRoot(container).render(
    <>
      <SystemOverlay notifications={services.notifications} />
      <ControlPanel services={services} />
    </>,
  );
}

/** A phone cancels a press that turns into a swipe, but a mouse drag still ends in a click. */
function ignoreClicksAfterDrags(): void {
  let startX = 0;
  window.addEventListener(
    'pointerdown',
    (event) => {
      startX = event.clientX;
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > TAP_SLOP_PX) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
