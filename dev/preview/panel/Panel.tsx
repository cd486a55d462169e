import { useEffect, useState, type ReactElement } from 'react';
import { TEST_LOGINS } from '../../seed/testLogins';
import { getServiceUrl } from '../../services/ServiceAddresses';
import {
  changeDeviceSettings,
  getDatabaseNames,
  getDeviceSettings,
  subscribeToDeviceSettings,
  type DeviceSettings,
} from '../deviceSettings';

const SWITCHES: { name: keyof DeviceSettings; label: string }[] = [
  { name: 'isOffline', label: 'Offline' },
  { name: 'isCameraDenied', label: 'Camera denied' },
  { name: 'isPhotosDenied', label: 'Photos denied' },
  { name: 'isUnlockRejected', label: 'Face ID fails' },
];

function LoginList(): ReactElement {
  const [copiedEmail, setCopiedEmail] = useState<string>();

  async function copyEmail(email: string): Promise<void> {
    await navigator.clipboard.writeText(email);
    setCopiedEmail(email);
  }

  return (
    <div className="card">
      {Object.values(TEST_LOGINS).map(({ email, description }) => (
        <button className="row" key={email} onClick={() => copyEmail(email)}>
          <span>
            {email}
            <small>{description}</small>
          </span>
          <span className="action">{email === copiedEmail ? 'Copied' : 'Copy'}</span>
        </button>
      ))}
      <a
        className="row action"
        href={getServiceUrl(window.serviceAddresses, 'mailInbox')}
        target="_blank"
        rel="noreferrer"
      >
        Get the code from the mail inbox <span aria-hidden>↗</span>
      </a>
    </div>
  );
}

function SettingSwitches(): ReactElement {
  const [settings, setSettings] = useState(getDeviceSettings);
  useEffect(() => subscribeToDeviceSettings(setSettings), []);

  return (
    <div className="card">
      {SWITCHES.map(({ name, label }) => (
        <label className="row" key={name}>
          {label}
          <input
            type="checkbox"
            role="switch"
            checked={settings[name]}
            onChange={event => changeDeviceSettings({ [name]: event.target.checked })}
          />
        </label>
      ))}
    </div>
  );
}

function eraseDevice(): void {
  Object.values(getDatabaseNames()).forEach(name => indexedDB.deleteDatabase(name));
  sessionStorage.clear();
  window.location.reload();
}

export function Panel({ phoneWindow }: { phoneWindow: Window }): ReactElement {
  return (
    <>
      <h1>Footing preview</h1>
      <p>Each browser tab is its own phone. Open a second one to see the other side.</p>
      <h2>Test logins</h2>
      <LoginList />
      <h2>This phone</h2>
      <SettingSwitches />
      <h2>App</h2>
      <div className="card">
        <form className="row" action={form => phoneWindow.previewDevice.openLink(String(form.get('link')))}>
          <input
            type="url"
            name="link"
            aria-label="App link"
            placeholder="Paste a footing:// link"
            required
          />
          <button className="action">Open</button>
        </form>
        <div className="row">
          <button className="action" onClick={() => phoneWindow.location.reload()}>
            Restart app
          </button>
          <button className="action" onClick={eraseDevice}>
            Erase phone
          </button>
        </div>
      </div>
    </>
  );
}
