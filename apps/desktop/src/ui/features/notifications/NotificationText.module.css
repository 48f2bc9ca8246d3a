.text {
  display: grid;
  justify-items: start;
  gap: 2px;
  color: var(--color-text-secondary);
  font: var(--font-caption);
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.speaker {
  color: var(--color-text);
  font-weight: 550;
}
.expander {
  position: relative;
  min-height: 24px;
  margin-bottom: -4px;
  color: var(--color-accent);
  font: var(--font-label);
}
.expander:hover {
  text-decoration: underline;
}
