import { create } from 'zustand';

const useFeedbackDraftStore = create(() => ({ body: '' }));

/** The unsent feedback text, which outlives the Feedback screen. */
export function useFeedbackDraft(): string {
  return useFeedbackDraftStore((state) => state.body);
}

export function setFeedbackDraft(body: string): void {
  useFeedbackDraftStore.setState({ body });
}
