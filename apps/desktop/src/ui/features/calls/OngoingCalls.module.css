.bars {
  position: sticky;
  bottom: 0;
  display: grid;
  flex: none;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
  margin-top: calc(-1 * var(--space-md));
  padding: var(--space-sm) var(--space-md);
  border-top: 1px solid var(--color-hairline);
  background: var(--color-bar);
}
.bars:empty {
  display: none;
}
.bar {
  composes: card from global;
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) var(--space-sm) var(--space-xs) var(--space-xs);
  border-color: var(--color-success);
}
.summary {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--space-sm);
  min-width: 0;
  padding: var(--space-xs);
  border-radius: var(--radius-md);
  font-weight: 600;
}
.summary:hover {
  background: var(--color-pressed);
}
.text {
  display: grid;
  min-width: 0;
  line-height: 16px;
  text-align: start;
}
.status {
  color: var(--color-success);
  font: var(--font-mono);
  line-height: 16px;
}
