.message {
  display: flex;
  gap: var(--space-sm);
  margin-top: 3px;
}
.message[data-starts-run] {
  margin-top: 10px;
}
.message[data-direction='outgoing'] {
  justify-content: flex-end;
}
.avatar {
  flex: none;
  width: 28px;
  padding-top: 22px;
}
.content {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 3px;
  min-width: 0;
  max-width: min(80%, 520px);
}
.message[data-direction='outgoing'] .content {
  align-items: flex-end;
}
.sender {
  padding-inline: var(--space-xs);
  color: var(--color-text-secondary);
  font: var(--font-label);
}
.bubble {
  max-width: 100%;
  padding: var(--space-sm) 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--color-raised);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.bubble a {
  color: inherit;
}
.message[data-direction='incoming']:not([data-starts-run]) .bubble {
  border-top-left-radius: 6px;
}
.message[data-direction='outgoing'] .bubble {
  border-radius: 18px 18px 6px;
  background: var(--color-accent-soft);
}
.message[data-direction='outgoing']:not([data-starts-run]) .bubble {
  border-top-right-radius: 6px;
}
.message[data-status='sent'] .bubble {
  background: var(--color-accent);
  color: var(--color-on-accent);
}
.message[data-status='failed'] .bubble {
  background: var(--color-error-soft);
}
.message[data-status='unconfirmed'] .bubble {
  background: var(--color-warning-soft);
}
.code {
  margin-block: 2px;
  font-variant-numeric: tabular-nums;
}
.footer {
  display: flex;
  gap: 6px;
  padding-inline: var(--space-xs);
  color: var(--color-text-secondary);
  font-size: var(--text-label);
}
.status {
  color: var(--tone);
  text-align: end;
}
.status > svg {
  margin-right: 3px;
  font-size: 14px;
  vertical-align: -3px;
}
.actions {
  display: flex;
  gap: var(--space-xs);
}
