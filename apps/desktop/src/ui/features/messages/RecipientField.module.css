.field {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: var(--space-sm);
  min-width: 0;
  padding-block: 5px;
}
.label {
  color: var(--color-text-secondary);
  line-height: 36px;
}
.chip {
  display: flex;
  align-items: center;
  gap: 6px;
  max-width: 220px;
  height: 36px;
  padding-inline: 5px 10px;
  border-radius: var(--radius-pill);
  background: var(--color-accent-soft);
  font-weight: 500;
}
.chip > svg {
  color: var(--color-text-secondary);
}
.chip:hover > svg {
  color: var(--color-text);
}
