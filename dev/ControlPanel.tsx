import { useEffect, useState, type CSSProperties, type ReactNode } from 'react';
import { colors, fonts, radius, spacing } from '../src/theme';
import type { DevControls } from './devControls';

const LOG_LENGTH = 14;
const LOG_REFRESH_MS = 200;

/** Plays the part of the phone: the microphone, earbuds, calls and faults. */
export function ControlPanel({ controls }: { controls: DevControls }): ReactNode {
  const [transcript, setTranscript] = useState('');
  const [isListening, setIsListening] = useState(false);
  const [logText, setLogText] = useState('');

  useEffect(() => {
    const intervalId = setInterval(() => {
      setIsListening(controls.isListening());
      setLogText(formatLog(controls));
    }, LOG_REFRESH_MS);
    return () => clearInterval(intervalId);
  }, [controls]);

  const switches: Record<string, (isOn: boolean) => void> = {
    'Earbuds connected': controls.setEarbudsConnected,
    'Phone call': controls.setCallActive,
    'Microphone denied': controls.setPermissionDenied,
    'Recogniser offline': controls.setOffline,
    'Storage full': (isOn) => Object.assign(controls.fakes.databaseFaults, { failsWrites: isOn }),
  };

  return (
    <aside style={styles.panel}>
      <strong>Phone stand-ins</strong>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          if (controls.emitTranscript(transcript)) setTranscript('');
        }}
      >
        <input
          aria-label="Transcript"
          placeholder="3 sets of 12, rest one minute, start"
          value={transcript}
          onChange={({ target }) => setTranscript(target.value)}
          style={styles.control}
        />
      </form>
      <span style={{ color: isListening ? colors.success : colors.textMuted }}>
        {isListening
          ? 'Listening: type a command and press Enter.'
          : 'Not listening: tap the mic, or wait for the app to finish speaking.'}
      </span>
      {Object.entries(switches).map(([label, setSwitch]) => (
        <label key={label}>
          <input type="checkbox" onChange={({ target }) => setSwitch(target.checked)} /> {label}
        </label>
      ))}
      <button
        style={styles.control}
        onClick={() => controls.loadSampleData().then(() => location.reload())}
      >
        Load sample data
      </button>
      <button style={styles.control} onClick={() => location.reload()}>
        Kill and relaunch
      </button>
      <strong>Speech and sounds</strong>
      <pre style={styles.log}>{logText}</pre>
    </aside>
  );
}

function formatLog(controls: DevControls): string {
  const sounds = controls.getSounds().map(({ name, timeMs }) => ({ text: `[${name}]`, timeMs }));
  return [...controls.getUtterances(), ...sounds]
    .sort((left, right) => right.timeMs - left.timeMs)
    .slice(0, LOG_LENGTH)
    .map(({ text, timeMs }) => `${(timeMs / 1000).toFixed(1).padStart(6)} s  ${text}`)
    .join('\n');
}

const styles = {
  panel: {
    display: 'flex',
    flexDirection: 'column',
    gap: spacing.md,
    width: 340,
    height: '100%',
    maxHeight: 844,
    overflow: 'auto',
    color: colors.text,
    font: `14px ${fonts[400]}, sans-serif`,
  },
  control: {
    boxSizing: 'border-box',
    width: '100%',
    padding: spacing.md,
    font: 'inherit',
    color: 'inherit',
    background: colors.raised,
    border: 0,
    borderRadius: radius.control,
  },
  log: { margin: 0, color: colors.textMuted, whiteSpace: 'pre-wrap' },
} satisfies Record<string, CSSProperties>;
