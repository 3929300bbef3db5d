import { PHONE_FAULTS } from '../phone/phoneFaults';

const SERVER_FAULTS = [
  {
    label: '401 revoked',
    switchName: 'unauthorized',
    onValue: true,
    offValue: false,
  },
  {
    label: '409 conflict',
    switchName: 'conflict',
    onValue: true,
    offValue: false,
  },
  {
    label: '503 outage',
    switchName: 'failure',
    onValue: { status: 503, pathPattern: '.' },
    offValue: null,
  },
  { label: 'Slow replies', switchName: 'delayMs', onValue: 3000, offValue: 0 },
  {
    label: 'Drop pushes',
    switchName: 'dropPushes',
    onValue: true,
    offValue: false,
  },
  {
    label: 'Assistant 404',
    switchName: 'assistantStatus',
    onValue: 404,
    offValue: null,
  },
  {
    label: 'Assistant 501',
    switchName: 'assistantStatus',
    onValue: 501,
    offValue: null,
  },
  {
    label: 'Assistant 500',
    switchName: 'assistantStatus',
    onValue: 500,
    offValue: null,
  },
];

// fast-deep-equal compares constructors, which differ between the page and its iframe.
function isJsonEqual(left, right) {
  return JSON.stringify(left) === JSON.stringify(right);
}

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
      {SERVER_FAULTS.map(({ label, switchName, onValue, offValue }) => (
        <Toggle
          key={label}
          label={label}
          isOn={isJsonEqual(state.serverSwitches[switchName], onValue)}
          onChange={isOn =>
            onRun(controls =>
              controls.setServerSwitches({
                [switchName]: isOn ? onValue : offValue,
              }),
            )
          }
        />
      ))}
    </div>
  );
}
