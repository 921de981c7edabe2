import { type ReactElement, useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@utils/dates';

import type { FakeDevice } from '../../fakes/createFakeDevice';
import type { DeviceSettings } from '../../fakes/deviceState';
import { PanelSection } from './PanelSection';

const CLOCK_STEPS = { '+6 min': 6, '+30 min': 30, '+1 day': 24 * 60 };
const PERMISSION_OPTIONS = { granted: 'Allowed', denied: 'Denied', blocked: 'Denied for good' };

type Select = { name: keyof DeviceSettings; label: string; options: Record<string, string> };

const SELECTS: Select[] = [
  {
    name: 'position',
    label: 'Position',
    options: {
      at_yard: 'At the yard',
      far_away: '2 km away',
      poor_accuracy: 'Poor accuracy',
      no_fix: 'No fix',
      mocked: 'Mocked location',
    },
  },
  {
    name: 'locationPermission',
    label: 'Location',
    options: { ...PERMISSION_OPTIONS, approximate: 'Approximate', services_off: 'Turned off' },
  },
  { name: 'cameraPermission', label: 'Camera', options: PERMISSION_OPTIONS },
  { name: 'notificationPermission', label: 'Notifications', options: PERMISSION_OPTIONS },
  { name: 'languageTag', label: 'Language', options: { 'en-US': 'English', 'es-MX': 'Español' } },
];

const SWITCHES = [
  { name: 'isAirplaneMode', label: 'Airplane mode' },
  { name: 'isDiskFull', label: 'Storage full' },
] as const;

type DeviceControlsProps = { device: FakeDevice; onRelaunch: () => void };

export function DeviceControls({ device, onRelaunch }: DeviceControlsProps): ReactElement {
  const settings = useSyncExternalStore(device.settings.subscribe, device.settings.get);
  const { update } = device.settings;

  function handleSelect(name: keyof DeviceSettings, value: string): void {
    update({ [name]: value });
    // A phone also restarts its apps when its language changes.
    if (name === 'languageTag') {
      onRelaunch();
    }
  }

  return (
    <>
      <PanelSection title="Phone">
        {SELECTS.map(({ name, label, options }) => (
          <label key={name}>
            {label}
            <select
              value={String(settings[name])}
              onChange={event => handleSelect(name, event.target.value)}
            >
              {Object.entries(options).map(([value, text]) => (
                <option key={value} value={value}>
                  {text}
                </option>
              ))}
            </select>
          </label>
        ))}
        {SWITCHES.map(({ name, label }) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              role="switch"
              checked={settings[name]}
              onChange={event => update({ [name]: event.target.checked })}
            />
          </label>
        ))}
        <button onClick={onRelaunch}>Restart the app</button>
      </PanelSection>
      <PanelSection title={`Clock · ${settings.clockAdvanceMs / MINUTE_MS} min ahead`}>
        <div className="button-row">
          {Object.entries(CLOCK_STEPS).map(([label, minutes]) => (
            <button
              key={label}
              onClick={() =>
                update({ clockAdvanceMs: settings.clockAdvanceMs + minutes * MINUTE_MS })
              }
            >
              {label}
            </button>
          ))}
          <button onClick={() => update({ clockAdvanceMs: 0 })}>Reset</button>
        </div>
      </PanelSection>
    </>
  );
}
