import ExternalLink from 'lucide-react-native/icons/external-link';
import { useColorScheme } from 'react-native';

function SegmentedControl({ label, options, value, onChange }) {
  return (
    <div className="segments" role="group" aria-label={label}>
      {Object.entries(options).map(([optionValue, optionLabel]) => (
        <button
          key={optionValue}
          aria-pressed={optionValue === value}
          onClick={() => onChange(optionValue)}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  );
}

export function PageHeader({ controls, state }) {
  const systemColorScheme = useColorScheme();

  return (
    <header className="page-header">
      <img src="/icon.svg" alt="" />
      <hgroup>
        <h1>Pagebell preview</h1>
        <p>The real app on a simulated phone</p>
      </hgroup>
      <a href={state.profileUrl} target="_blank" rel="noreferrer">
        Server profile
        <ExternalLink size={14} />
      </a>
      <SegmentedControl
        label="Platform"
        options={{ android: 'Android', ios: 'iOS' }}
        value={state.platform}
        onChange={platform => window.location.assign(`/?platform=${platform}`)}
      />
      <SegmentedControl
        label="Theme"
        options={{ light: 'Light', dark: 'Dark' }}
        value={state.colorScheme ?? systemColorScheme}
        onChange={controls.setColorScheme}
      />
    </header>
  );
}
