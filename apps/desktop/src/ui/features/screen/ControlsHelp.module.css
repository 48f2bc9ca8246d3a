.list {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: var(--space-sm) var(--space-xxl);
  margin: 0;
  padding: var(--space-lg);
  font: var(--font-caption);
}
.list > div {
  display: flex;
  justify-content: space-between;
  gap: var(--space-lg);
}
.list dt {
  font-weight: 600;
}
.list dd {
  margin: 0;
  color: var(--color-text-secondary);
}
