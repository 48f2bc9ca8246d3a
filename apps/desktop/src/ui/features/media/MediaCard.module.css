.card {
  composes: card from global;
  display: grid;
  flex: none;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  margin-inline: var(--space-md);
  padding: 10px var(--space-md) var(--space-sm);
}
.track {
  display: flex;
  align-items: center;
  gap: 10px;
}
.details {
  flex: 1;
  min-width: 0;
}
.details > h2 {
  font: var(--font-strong);
}
.details > p {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.position {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  margin-bottom: -4px;
  color: var(--color-text-secondary);
  font: var(--font-label);
  font-weight: 400;
  font-variant-numeric: tabular-nums;
}
.controls {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  margin-left: -6px;
}
.playPause {
  border-radius: var(--radius-pill);
}
.volume {
  display: flex;
  flex: 0 1 128px;
  align-items: center;
  gap: 6px;
  min-width: 0;
  margin-left: auto;
  color: var(--color-text-secondary);
  font-size: 16px;
}
