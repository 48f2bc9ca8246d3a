.step {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 18px;
  text-align: center;
}
.qrCode {
  width: 100%;
  border-radius: 14px;
  box-shadow: 0 0 0 1px var(--color-hairline);
}
.caption {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.manualCode {
  font: 600 28px/40px var(--font-family-mono);
  letter-spacing: 0.1em;
  user-select: all;
}
.expiry {
  display: flex;
  align-items: center;
  gap: var(--space-lg);
  width: 100%;
  text-align: start;
}
.expiry > div {
  display: grid;
  flex: 1;
  gap: 6px;
}
.expiry [role='timer'] {
  color: var(--color-text);
  font-family: var(--font-family-mono);
}
.heading {
  margin-bottom: var(--space-xs);
  outline: none;
  font: var(--font-heading);
  overflow-wrap: anywhere;
}
.matchNumber {
  width: 100%;
  padding: var(--space-lg);
  border-radius: 14px;
  background: var(--color-accent-soft);
  color: var(--color-accent);
  font: var(--font-code);
  font-weight: 600;
  letter-spacing: 0.08em;
}
.actions {
  display: grid;
  gap: var(--space-sm);
  width: 100%;
}
.waiting {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  height: 44px;
  font-weight: 600;
}
