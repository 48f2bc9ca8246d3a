import { SectionLabel, SegmentedControl } from '../../components';
import styles from './Reader.module.css';
import { useHasLocalVoice, useSpeechPreferences } from './speech';

const OUTPUT_OPTIONS = [
  { value: 'screenReader', label: 'My screen reader' },
  { value: 'voice', label: 'Built-in voice' },
] as const;

const RATE_OPTIONS = ['0.75', '1', '1.5', '2'].map((value) => ({ value, label: `${value}×` }));

export function SpeechSettings() {
  const { output, rate } = useSpeechPreferences();
  const hasLocalVoice = useHasLocalVoice();
  const isVoiceMissing = output === 'voice' && !hasLocalVoice;
  return (
    <section aria-label="Speech" className={styles.section}>
      <SectionLabel>Speech</SectionLabel>
      <div className={styles.options}>
        <SegmentedControl
          label="Speak with"
          value={output}
          options={OUTPUT_OPTIONS}
          onChange={(value) => useSpeechPreferences.setState({ output: value })}
        />
        {output === 'voice' && hasLocalVoice && (
          <SegmentedControl
            label="Speed"
            value={String(rate)}
            options={RATE_OPTIONS}
            onChange={(value) => useSpeechPreferences.setState({ rate: Number(value) })}
          />
        )}
      </div>
      <p role="status" className={styles.note}>
        {isVoiceMissing
          ? 'This computer has no offline voice, so your screen reader still speaks. Add a voice in your system’s settings.'
          : 'What is read stays on this computer, and is never saved.'}
      </p>
    </section>
  );
}
