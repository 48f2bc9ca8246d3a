.overlay {
  position: fixed;
  inset: 0;
  z-index: 100;
  padding: var(--space-lg);
  background: color-mix(in srgb, var(--color-page) 90%, transparent);
  backdrop-filter: blur(6px);
  pointer-events: none;
}

.zone {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-sm);
  height: 100%;
  padding: var(--space-xl);
  border: 2px dashed var(--tone);
  border-radius: var(--radius-lg);
  text-align: center;
}

.zone strong {
  font: var(--font-headline);
  overflow-wrap: anywhere;
}

.zone p {
  color: var(--color-text-secondary);
}

.icon {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin-bottom: var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--tone-soft);
  color: var(--tone);
  font-size: 40px;
}
