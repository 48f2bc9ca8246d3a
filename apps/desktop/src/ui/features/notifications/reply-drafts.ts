import { create } from 'zustand';

export interface ReplyDraft {
  actionId: string;
  text: string;
}

/** Outlives a card, which unmounts when newer notifications push it out of its collapsed group. */
const useDrafts = create<Record<string, ReplyDraft | null>>(() => ({}));

/** The draft is null while the reply field is closed. */
export function useReplyDraft(pairingId: string, notificationKey: string) {
  const draftKey = `${pairingId} ${notificationKey}`;
  const draft = useDrafts((drafts) => drafts[draftKey] ?? null);
  const setDraft = (nextDraft: ReplyDraft | null) => useDrafts.setState({ [draftKey]: nextDraft });
  return [draft, setDraft] as const;
}
