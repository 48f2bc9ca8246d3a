.groups {
  display: grid;
  gap: var(--space-xl);
  padding-top: var(--space-sm);
  outline: none;
}
.shortcuts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: var(--space-xxl);
  margin-top: var(--space-xs);
}
