.pane {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-sm);
  min-height: 0;
  padding: var(--space-lg);
  overflow: hidden auto;
}
.audio {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  height: 32px;
}
.audioWarning {
  flex: none;
  align-items: center;
}
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  width: min(100%, 300px);
  margin: auto;
  padding-bottom: var(--space-xl);
}
.contactName {
  display: flex;
  justify-content: center;
  height: 20px;
  color: var(--color-accent);
  font: var(--font-strong);
}
.numberField input {
  height: 52px;
  border-radius: 14px;
  font-size: 20px;
  font-weight: 500;
  text-align: center;
}
.numberField [role='listbox'] {
  width: 100%;
}
.identity {
  display: grid;
  justify-items: center;
  gap: var(--space-xs);
  padding-block: var(--space-sm);
  color: var(--color-text-secondary);
  text-align: center;
}
.identity > h2 {
  color: var(--color-text);
  font: var(--font-headline);
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}
.identity > h2:not(:first-child) {
  margin-top: var(--space-md);
}
.status {
  margin-top: var(--space-xs);
  color: var(--tone);
  font: var(--font-mono);
  font-size: 18px;
  line-height: 24px;
}
.otherCall {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-md) var(--space-sm) var(--space-sm);
  border: 1px solid var(--color-hairline);
  border-radius: 14px;
  background: var(--color-card);
  font-weight: 600;
}
.otherCall > small {
  flex: none;
  margin-left: auto;
  color: var(--color-warning);
  font: var(--font-caption);
}
.tones {
  height: 24px;
  font: var(--font-mono);
  font-size: 18px;
  letter-spacing: 0.1em;
  text-align: center;
}
.controls {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-sm);
}
.controls > * {
  padding: 0;
}
.hangUp {
  background: var(--color-error);
  color: var(--color-page);
}
.note {
  color: var(--color-text-secondary);
  font: var(--font-caption);
  text-align: center;
}
