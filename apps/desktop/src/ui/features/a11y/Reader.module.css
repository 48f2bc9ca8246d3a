.columns {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 720px) clamp(220px, 30%, 300px);
  align-content: start;
  gap: var(--space-xl);
  min-height: 0;
  padding: var(--space-xs) var(--space-lg) var(--space-lg);
  overflow-y: auto;
}
.column {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
}
.card {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: var(--space-lg);
  min-height: 200px;
  padding: var(--space-lg);
  border: 1px solid var(--color-hairline);
  border-radius: var(--radius-lg);
  background: var(--color-card);
}
.focus {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: var(--space-lg);
}
.focus > svg {
  box-sizing: content-box;
  padding: var(--space-md);
  border-radius: var(--radius-md);
  background: var(--tone-soft);
  color: var(--tone);
  font-size: 24px;
}
/* Aligns with the text beside the icon tile. */
.start {
  align-self: start;
  margin-inline-start: calc(48px + var(--space-lg));
}
.clamped {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 5;
}
.label {
  composes: clamped;
  font: var(--font-heading);
}
.value {
  composes: clamped;
  margin-top: var(--space-xs);
  color: var(--color-text-secondary);
  white-space: pre-wrap;
}
.reason {
  align-self: center;
  font: var(--font-lead);
}
.states {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
  margin-top: var(--space-sm);
}
.capture {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
}
.capture > input {
  flex: 1 1 200px;
  min-width: 0;
  height: 40px;
  padding: 0 var(--space-md);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-md);
  background: var(--color-page);
  color: var(--color-text);
  font: var(--font-body);
}
.capture > input::placeholder {
  color: var(--color-text-secondary);
}
.note,
.capture > p {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.section {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}
.options {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}
.history > li {
  padding: 6px 0 6px var(--space-md);
  border-left: 2px solid var(--color-hairline);
  color: var(--color-text-secondary);
  overflow-wrap: anywhere;
}
.history > li:first-child {
  border-left-color: var(--color-accent);
  color: var(--color-text);
}
