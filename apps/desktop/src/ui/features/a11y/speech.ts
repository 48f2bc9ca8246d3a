import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export interface SpeechPreferences {
  output: 'screenReader' | 'voice';
  /** A multiple of the voice's normal speed. */
  rate: number;
}

export const useSpeechPreferences = create<SpeechPreferences>()(
  persist((): SpeechPreferences => ({ output: 'screenReader', rate: 1 }), { name: 'speech' }),
);

/** Ignores online voices, which would send the phone's text to their vendor. */
function findLocalVoice(): SpeechSynthesisVoice | undefined {
  const voices = speechSynthesis.getVoices().filter(({ localService }) => localService);
  return (
    voices.find((voice) => voice.default) ??
    voices.find(({ lang }) => lang === navigator.language) ??
    voices[0]
  );
}

function subscribeToVoices(listener: () => void) {
  speechSynthesis.addEventListener('voiceschanged', listener);
  return () => speechSynthesis.removeEventListener('voiceschanged', listener);
}

export function useHasLocalVoice(): boolean {
  return useSyncExternalStore(subscribeToVoices, () => findLocalVoice() !== undefined);
}

/** Returns false when the user's screen reader must speak `text` instead. */
export function speakWithVoice(text: string, isInterrupting: boolean): boolean {
  const { output, rate } = useSpeechPreferences.getState();
  const voice = output === 'voice' && findLocalVoice();
  if (!voice) return false;
  if (isInterrupting) speechSynthesis.cancel();
  speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice, rate }));
  return true;
}
