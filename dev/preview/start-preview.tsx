import { createRoot } from 'react-dom/client';

import { registerApp } from '../../src/register-app';
import { ControlPanel } from './control-panel';
import { createPreviewServices } from './preview-services';
import { SystemOverlay } from './system-overlay';
import './preview.css';

const DELIVERY_INTERVAL_MS = 250;

export function startPreview(): void {
  const services = createPreviewServices();
  registerApp(services);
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
