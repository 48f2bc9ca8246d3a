import type { Utterance } from './reading-session';

/** Hands the latest utterance to the screen reader. The key makes it repeat identical words. */
export function LiveRegions({ utterances }: { utterances: Utterance[] }) {
  function renderLatest(isInterrupting: boolean) {
    const latest = utterances.find((utterance) => utterance.isInterrupting === isInterrupting);
    return latest?.isForScreenReader && <p key={latest.id}>{latest.text}</p>;
  }
  return (
    <div className="visually-hidden">
      <div aria-live="assertive">{renderLatest(true)}</div>
      <div aria-live="polite">{renderLatest(false)}</div>
    </div>
  );
}
