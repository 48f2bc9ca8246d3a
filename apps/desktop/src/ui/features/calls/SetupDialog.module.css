.content {
  display: grid;
  gap: var(--space-lg);
}
.steps {
  display: grid;
  gap: var(--space-md);
  color: var(--color-text);
  counter-reset: step;
}
.steps > li {
  display: flex;
  align-items: baseline;
  gap: var(--space-md);
  counter-increment: step;
}
.steps > li::before {
  display: grid;
  flex: none;
  place-items: center;
  width: 24px;
  height: 24px;
  border-radius: var(--radius-pill);
  background: var(--color-accent-soft);
  color: var(--color-accent);
  font: var(--font-mono);
  content: counter(step);
}
