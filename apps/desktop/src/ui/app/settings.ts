import { create } from 'zustand';
import type { Settings } from '../api';

/** The companion's settings; null until it has answered. */
export const useSettings = create<Settings | null>(() => null);
