import {useState} from 'react';
import {createRoot} from 'react-dom/client';
import './devPanel.css';
import {DriveControls} from './DriveControls';
import {NotificationList} from './NotificationList';
import {PhoneSettings} from './PhoneSettings';
import type {SimulatedPhone} from './simulatedPhone';

function DevPanel({phone, airplaneMode}: SimulatedPhone): React.JSX.Element {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <button
        id="dev-panel-toggle"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}>
        Simulator
      </button>
      {isExpanded && (
        <div id="dev-panel-content">
          <NotificationList phone={phone} />
          <DriveControls location={phone.location} />
          <PhoneSettings phone={phone} airplaneMode={airplaneMode} />
        </div>
      )}
    </>
  );
}

export function mountDevPanel(simulatedPhone: SimulatedPhone): void {
  const container = document.createElement('aside');
  container.id = 'dev-panel';
  // Without it, an open sheet would take the focus back from the panel's controls.
  container.dataset.reactAriaTopLayer = 'true';
  document.body.prepend(container);
  createRoot(container).render(<DevPanel {...simulatedPhone} />);
}
