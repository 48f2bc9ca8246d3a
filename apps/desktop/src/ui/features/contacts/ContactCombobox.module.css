.combobox {
  position: relative;
  flex: 1;
  min-width: 180px;
}
.list {
  composes: card from global;
  position: absolute;
  z-index: 2;
  top: calc(100% + 6px);
  right: 0;
  width: max(100%, 280px);
  padding: 6px;
  box-shadow: var(--shadow-overlay);
}
.option {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: 6px var(--space-sm);
  border-radius: var(--radius-sm);
  cursor: pointer;
}
.option[aria-selected='true'] {
  background: var(--color-accent-soft);
}
.text {
  display: grid;
  justify-items: start;
  min-width: 0;
  font: var(--font-strong);
}
.text > * {
  max-width: 100%;
}
.text > small {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
