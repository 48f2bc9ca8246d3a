.dialog {
  width: 620px;
  height: min(520px, 78vh);
  margin-top: 11vh;
}
.field {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-md);
  padding: 0 20px;
  border-bottom: 1px solid var(--color-hairline);
  color: var(--color-text-secondary);
}
.field > svg {
  font-size: 20px;
}
.field > input {
  flex: 1;
  height: 56px;
  background: none;
  outline: none;
  color: var(--color-text);
  font: var(--font-lead);
}
.results {
  flex: 1;
  padding: 0 var(--space-sm) var(--space-sm);
  overflow-y: auto;
  outline: none;
  scroll-padding-block: 40px var(--space-sm);
}
.groupLabel {
  padding: var(--space-md) 10px 6px;
  color: var(--color-text-tertiary);
  font: var(--font-section);
  letter-spacing: 0.07em;
  text-transform: uppercase;
}
.option {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  height: 40px;
  padding: 0 10px;
  border-radius: var(--radius-md);
  cursor: pointer;
}
.option[aria-selected='true'] {
  background: var(--color-accent-soft);
  outline: 1px solid color-mix(in srgb, var(--color-accent) 45%, transparent);
  outline-offset: -1px;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 8px;
  background: var(--color-raised);
  color: var(--color-accent);
  font-size: 16px;
}
.text {
  composes: truncate from global;
  flex: 1;
  font-weight: 500;
}
.subtitle {
  margin-left: var(--space-sm);
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.empty {
  display: flex;
  flex: 1;
}
.footer {
  display: flex;
  flex: none;
  gap: var(--space-lg);
  padding: 10px var(--space-lg);
  border-top: 1px solid var(--color-hairline);
  background: var(--color-bar);
  color: var(--color-text-secondary);
  font: var(--font-label);
}
.footer > * {
  display: flex;
  align-items: center;
  gap: 6px;
}
.footer > p {
  margin-left: auto;
  color: var(--color-warning);
}
