.form {
  display: grid;
  gap: var(--space-md);
}

.card {
  display: grid;
  flex: none;
  grid-template-columns: minmax(0, 1fr);
  margin-inline: var(--space-md);
  padding: var(--space-xs) var(--space-md) var(--space-md);
  border: 1px solid var(--color-hairline);
  border-radius: var(--radius-md);
  background: var(--color-card);
}
.header {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-inline-end: calc(-1 * var(--space-sm));
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.header > svg {
  color: var(--color-accent);
  font-size: 16px;
}
.header > span {
  flex: 1;
}
.address {
  display: grid;
  gap: 2px;
}
/* The host is never truncated, since its end identifies the site. */
.address > strong {
  font: var(--font-strong);
  overflow-wrap: anywhere;
}
.address > span {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.actions {
  display: flex;
  gap: 6px;
  margin-block-start: 10px;
}
.actions > * {
  flex: 1;
}
