import { afterAll, vi } from 'vitest';

// Test files share a process, so fake timers must not outlive their file.
afterAll(() => void vi.useRealTimers());
