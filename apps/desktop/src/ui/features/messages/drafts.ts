import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { api, trpc } from '../../api';
import { showErrorToast } from '../../app';
import type { Person } from '../contacts';
import type { Picture } from './pictures';

/** The draft of a message whose recipients are still being chosen. */
export const NEW_MESSAGE_DRAFT_ID = 'new';

const SAVE_DELAY_MS = 300;

/** The companion stores `body`. The rest lasts as long as this window. */
export interface Draft {
  body: string;
  pictures: Picture[];
  recipients: Person[];
  /** Null until the user chooses one. */
  simId: number | null;
}

export const EMPTY_DRAFT: Draft = { body: '', pictures: [], recipients: [], simId: null };

const useEdits = create<Record<string, Partial<Draft>>>(() => ({}));
const saveTimers = new Map<string, ReturnType<typeof setTimeout>>();

const getKey = (pairingId: string, draftId: string) => `${pairingId}/${draftId}`;

export function updateDraft(pairingId: string, draftId: string, change: Partial<Draft>) {
  const key = getKey(pairingId, draftId);
  useEdits.setState((edits) => ({ [key]: { ...edits[key], ...change } }));

  const { body } = change;
  if (body === undefined) return;
  const saveBody = () =>
    api.messages.saveDraft
      .mutate({ pairingId, conversationId: draftId, body })
      .catch(showErrorToast);
  clearTimeout(saveTimers.get(key));
  // A sent text must not come back as a draft, even when the window closes at once.
  saveTimers.set(key, setTimeout(saveBody, body === '' ? 0 : SAVE_DELAY_MS));
}

export function useDraft(pairingId: string, draftId: string): Draft {
  const { data: storedBodies } = useQuery(
    trpc.messages.listDrafts.queryOptions({ pairingId }, { staleTime: Infinity }),
  );
  const edits = useEdits((state) => state[getKey(pairingId, draftId)]);
  return { ...EMPTY_DRAFT, body: storedBodies?.[draftId] ?? '', ...edits };
}
