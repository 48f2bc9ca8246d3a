import { useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { IoClose } from 'react-icons/io5';
import { create } from 'zustand';
import { Button, IconButton } from './Button';
import { useOpenModals } from './open-modals';
import styles from './Toast.module.css';
import { TONE_ICONS, type Tone } from './tone';
import { useFullScreenElement } from './use-full-screen-element';

const TOAST_DURATION_MS = 6000;
const MAX_TOAST_COUNT = 3;

interface ToastOptions {
  tone?: Tone;
  action?: { label: string; onSelect(): void };
}

interface Toast extends ToastOptions {
  id: string;
  text: string;
}

const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

/** Replaces a visible toast that has the same `text`. */
export function showToast(text: string, options: ToastOptions = {}) {
  useToasts.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter((toast) => toast.text !== text),
      { ...options, id: crypto.randomUUID(), text },
    ].slice(-MAX_TOAST_COUNT),
  }));
}

function dismissToast(id: string) {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

function ToastCard({ id, text, tone = 'success', action }: Toast) {
  const [isTimerPaused, setIsTimerPaused] = useState(false);
  const Icon = TONE_ICONS[tone];

  useEffect(() => {
    if (isTimerPaused) return;
    const timer = setTimeout(() => dismissToast(id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isTimerPaused]);

  return (
    <div
      data-tone={tone}
      className={styles.toast}
      onPointerEnter={() => setIsTimerPaused(true)}
      onPointerLeave={() => setIsTimerPaused(false)}
      onFocus={() => setIsTimerPaused(true)}
      onBlur={() => setIsTimerPaused(false)}
    >
      <Icon aria-hidden />
      <p>{text}</p>
      {action && (
        <Button
          size="small"
          onClick={() => {
            dismissToast(id);
            action.onSelect();
          }}
        >
          {action.label}
        </Button>
      )}
      <IconButton icon={IoClose} label="Dismiss" size="small" onClick={() => dismissToast(id)} />
    </div>
  );
}

export function ToastHost() {
  const toasts = useToasts((state) => state.toasts);
  const hostRef = useRef<HTMLElement>(null);

  // Everything outside the topmost modal or the full-screen element is inert, so the toasts move into it.
  const modal = useOpenModals((modals) => modals.at(-1));
  const fullScreenElement = useFullScreenElement();
  const container = modal ?? fullScreenElement;
  useEffect(() => void hostRef.current?.togglePopover(true), [container]);

  const host = (
    <section
      ref={hostRef}
      popover="manual"
      aria-label="Status updates"
      aria-live="polite"
      className={styles.host}
    >
      {toasts.map((toast) => (
        <ToastCard key={toast.id} {...toast} />
      ))}
    </section>
  );
  return container ? createPortal(host, container) : host;
}
