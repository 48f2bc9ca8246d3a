.form {
  display: grid;
  gap: var(--space-md);
}

.card {
  composes: card from global;
  display: grid;
  flex: none;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  column-gap: var(--space-sm);
  margin-inline: var(--space-md);
  padding: 2px var(--space-md) 10px;
}
.header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  margin-inline-end: calc(-1 * var(--space-sm));
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.header > svg {
  margin-inline-end: 6px;
  color: var(--color-accent);
  font-size: 16px;
}
.header > span {
  flex: 1;
}
.address {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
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
