export type HapticMeaning = 'toggle' | 'selection' | 'threshold' | 'confirmation' | 'rejection';

export interface Haptics {
  play(meaning: HapticMeaning): void;
}
