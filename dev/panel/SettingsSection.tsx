import { useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import type { PhoneStore } from '../phone/phoneStore';

const SWITCHES = [
  { key: 'isAirplaneMode', label: 'Airplane mode' },
  { key: 'isForeground', label: 'App in foreground' },
] as const;

const PERMISSIONS = [
  { key: 'notificationPermission', label: 'Notifications' },
  { key: 'cameraPermission', label: 'Camera' },
] as const;

interface SettingsSectionProps {
  phoneStore: PhoneStore;
  onRestart(): void;
}

export default function SettingsSection({
  phoneStore,
  onRestart,
}: SettingsSectionProps): ReactElement {
  const state = useSyncExternalStore(phoneStore.subscribe, phoneStore.getState);

  return (
    <section>
      <h2>Phone settings</h2>
      {SWITCHES.map(({ key, label }) => (
        <label key={key} className="row">
          {label}
          <input
            type="checkbox"
            role="switch"
            checked={state[key]}
            onChange={event =>
              phoneStore.updateState({ [key]: event.target.checked })
            }
          />
        </label>
      ))}
      {PERMISSIONS.map(({ key, label }) => (
        <label key={key} className="row">
          {label}
          <select
            value={state[key]}
            onChange={event =>
              phoneStore.updateState({ [key]: event.target.value })
            }
          >
            <option value="undetermined">Not asked</option>
            <option value="granted">Allowed</option>
            <option value="denied">Denied</option>
          </select>
        </label>
      ))}
      <button type="button" onClick={onRestart}>
        Restart app
      </button>
    </section>
  );
}
