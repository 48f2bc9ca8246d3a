.banner {
  flex: none;
  margin: var(--space-md) var(--space-lg) 0;
}
