.summary {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
  min-width: 0;
}
.line {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}
.title,
.preview {
  display: flex;
  flex: 1;
  gap: var(--space-xs);
  min-width: 0;
}
.title {
  font-weight: 500;
}
.time {
  flex: none;
  color: var(--color-text-secondary);
  font-size: var(--text-label);
  font-variant-numeric: tabular-nums;
}
.preview {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.preview > b {
  flex: none;
  color: var(--tone);
  font-weight: 600;
}
.summary[data-unread] .title {
  font-weight: 700;
}
.summary[data-unread] .preview {
  color: var(--color-text);
}
.summary[data-unread] .time {
  color: var(--color-accent);
  font-weight: 600;
}
