import { PHONE_FAULTS } from '../phone/phoneFaults';

const SERVER_FAULTS = [
  { label: '401 revoked', key: 'unauthorized', on: true, off: false },
  { label: '409 conflict', key: 'conflict', on: true, off: false },
  {
    label: '503 outage',
    key: 'failure',
    on: { status: 503, pathPattern: '.' },
    off: null,
  },
  { label: 'Slow replies', key: 'delayMs', on: 3000, off: 0 },
  { label: 'Drop pushes', key: 'dropPushes', on: true, off: false },
  { label: 'Assistant 404', key: 'assistantStatus', on: 404, off: null },
  { label: 'Assistant 501', key: 'assistantStatus', on: 501, off: null },
  { label: 'Assistant 500', key: 'assistantStatus', on: 500, off: null },
];

function Toggle({ label, isOn, onChange }) {
  return (
    <button aria-pressed={isOn} onClick={() => onChange(!isOn)}>
      {label}
    </button>
  );
}

export function PhoneFaultToggles({ state, onRun }) {
  const faults = Object.entries(PHONE_FAULTS).filter(
    ([, { label, platform = state.platform }]) =>
      label && platform === state.platform,
  );

  return (
    <div className="toggles">
      {faults.map(([faultId, { label }]) => (
        <Toggle
          key={faultId}
          label={label}
          isOn={Boolean(state.faults[faultId])}
          onChange={isOn => onRun(controls => controls.setFault(faultId, isOn))}
        />
      ))}
    </div>
  );
}

export function ServerFaultToggles({ state, onRun }) {
  return (
    <div className="toggles">
      {SERVER_FAULTS.map(({ label, key, on, off }) => (
        <Toggle
          key={label}
          label={label}
          isOn={
            JSON.stringify(state.serverSwitches[key]) === JSON.stringify(on)
          }
          onChange={isOn =>
            onRun(controls =>
              controls.setServerSwitches({ [key]: isOn ? on : off }),
            )
          }
        />
      ))}
    </div>
  );
}
