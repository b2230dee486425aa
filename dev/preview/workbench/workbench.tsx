import { getPorts } from '@deckroam/dev/ports';
import { useEffect, useRef, useState } from 'react';

import { useDeviceState, type DeviceState } from '../device-state';
import './workbench.css';

const SWITCHES: { name: keyof DeviceState; label: string; hint: string }[] = [
  { name: 'isAirplaneMode', label: 'Airplane mode', hint: 'Every request fails' },
  { name: 'isMetered', label: 'Mobile data', hint: 'The connection is metered' },
  { name: 'isStorageFull', label: 'Storage full', hint: 'No file can be written' },
  { name: 'hasPasscode', label: 'Device has passcode', hint: 'Offline unlock is possible' },
];

const INITIAL_URL = location.href;
const INBOX_URL = `http://${location.hostname}:${getPorts(Number(location.port)).inbox}/`;
const ADDRESS_SYNC_INTERVAL_MS = 250;

export function Workbench() {
  const deviceState = useDeviceState();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isLandscape, setIsLandscape] = useState(false);

  // Mirrors the app's route in the address bar, so that a reload returns to it.
  useEffect(() => {
    const interval = setInterval(() => {
      const url = frameRef.current?.contentDocument?.URL;
      if (url?.startsWith(location.origin) && url !== location.href) {
        history.replaceState(null, '', url);
      }
    }, ADDRESS_SYNC_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <main className="workbench">
      <iframe
        ref={frameRef}
        title="Deckroam"
        src={INITIAL_URL}
        className={isLandscape ? 'landscape' : undefined}
      />
      <aside>
        <h1>Deckroam preview</h1>
        <p>The phone app, with a simulated device.</p>
        <section>
          {SWITCHES.map(({ name, label, hint }) => (
            <label key={name}>
              <span>
                {label}
                <small>{hint}</small>
              </span>
              <input
                type="checkbox"
                role="switch"
                aria-label={label}
                checked={deviceState[name]}
                onChange={(event) => useDeviceState.setState({ [name]: event.target.checked })}
              />
            </label>
          ))}
        </section>
        <section>
          <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
          <button onClick={() => frameRef.current?.contentWindow?.location.reload()}>
            Restart the app
          </button>
          <a href={INBOX_URL} target="_blank" rel="noreferrer">
            Open the inbox for sign-in codes
          </a>
        </section>
      </aside>
    </main>
  );
}
