import { runInBackground } from '@nearside/link';
import { useState } from 'react';
import { useRuntime } from '../../hooks/use-runtime';

/** The unsent feedback text. It is stored, so it outlives the screen and the process. */
export function useFeedbackDraft() {
  const { feedbackDraft, log } = useRuntime();
  // The store changes only after its write, which is too late for a controlled text field.
  const [body, setBody] = useState(() => feedbackDraft.store.getState().body);

  function changeBody(nextBody: string) {
    setBody(nextBody);
    runInBackground(
      log,
      'feedbackDraft.update',
      feedbackDraft.update(() => ({ body: nextBody })),
    );
  }

  return [body, changeBody] as const;
}
