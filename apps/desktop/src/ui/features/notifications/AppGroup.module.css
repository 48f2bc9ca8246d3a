.group {
  composes: card from global;
  flex: none;
  overflow: clip;
}
.header {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  height: 36px;
  padding: var(--space-xs) var(--space-xs) 0 var(--space-md);
}
.header > h3 {
  flex: 1;
  color: var(--color-text-secondary);
  font: var(--font-label);
}
.expander {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  width: 100%;
  height: 32px;
  border-top: 1px solid var(--color-hairline);
  outline-offset: -2px;
  color: var(--color-text-secondary);
  font: var(--font-label);
  transition: background-color var(--motion-quick);
}
.expander:hover {
  background: var(--color-pressed);
  color: var(--color-text);
}
