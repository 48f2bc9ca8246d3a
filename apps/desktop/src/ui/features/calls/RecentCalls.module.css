.list {
  position: relative;
  flex: 1;
  min-height: 0;
  padding: 0 var(--space-sm) var(--space-lg);
  overflow: hidden auto;
  outline-offset: -2px;
  container-type: inline-size;
}
.day > h3 {
  padding: var(--space-md) var(--space-sm) var(--space-xs);
}
.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm);
  border-radius: var(--radius-md);
}
.row:hover {
  background: var(--color-pressed);
}
.text {
  display: grid;
  flex: 1;
  justify-items: start;
  min-width: 0;
  font: var(--font-strong);
}
.text > * {
  max-width: 100%;
}
.text > small {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-width: 0;
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.text svg {
  flex: none;
  rotate: 45deg;
}
.row[data-kind='rejected'] .text svg {
  rotate: none;
}
.row[data-kind='missed'] .text > small {
  color: var(--color-error);
}
.row > time {
  flex: none;
  color: var(--color-text-secondary);
  font: var(--font-caption);
  font-variant-numeric: tabular-nums;
}
.actions {
  display: flex;
  flex: none;
  justify-content: end;
  width: 72px;
}
.numberLabel {
  white-space: nowrap;
}
@container (width < 400px) {
  .numberLabel {
    display: none;
  }
  .row {
    gap: var(--space-sm);
  }
  .actions {
    width: 36px;
  }
  .actions > :first-child {
    display: none;
  }
}
