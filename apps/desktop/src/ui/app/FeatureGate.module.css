.banner {
  padding: var(--space-sm) var(--space-lg);
  border-width: 0 0 1px;
  border-radius: 0;
}
