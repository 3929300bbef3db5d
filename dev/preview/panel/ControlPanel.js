import { useState } from 'react';
import { PhoneFaultToggles, ServerFaultToggles } from './FaultToggles';
import {
  getAppCommands,
  PAIRING_COMMANDS,
  PUSH_COMMANDS,
  TEAM_COMMANDS,
} from './panelCommands';

function Section({ title, hint, children }) {
  return (
    <section aria-label={title}>
      <header>
        <h2>{title}</h2>
        <p>{hint}</p>
      </header>
      {children}
    </section>
  );
}

function CommandButtons({ commands, onRun }) {
  return (
    <div className="commands">
      {commands.map(({ label, Icon, isPrimary, run }) => (
        <button key={label} data-primary={isPrimary} onClick={() => onRun(run)}>
          <Icon size={16} />
          {label}
        </button>
      ))}
    </div>
  );
}

export function ControlPanel({ controls, state }) {
  const [errorMessage, setErrorMessage] = useState(null);

  async function runCommand(run) {
    setErrorMessage(null);
    try {
      await run(controls);
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  return (
    <div className="card controls">
      {state.isPaired ? (
        <Section title="Get paged" hint="The dev server sends a push">
          <CommandButtons commands={PUSH_COMMANDS} onRun={runCommand} />
        </Section>
      ) : (
        <Section title="Pair" hint="Open the scanner, then show it the code">
          <CommandButtons commands={PAIRING_COMMANDS} onRun={runCommand} />
        </Section>
      )}
      <Section title="Teammates" hint="Someone else acts on the server">
        <CommandButtons commands={TEAM_COMMANDS} onRun={runCommand} />
      </Section>
      <Section title="App" hint="A locked phone runs it in the background">
        <CommandButtons commands={getAppCommands(state)} onRun={runCommand} />
      </Section>
      <Section title="Phone faults" hint="They last through a restart">
        <PhoneFaultToggles state={state} onRun={runCommand} />
      </Section>
      <Section title="Server faults" hint="They apply to every device">
        <ServerFaultToggles state={state} onRun={runCommand} />
      </Section>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </div>
  );
}
