.header {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  height: 64px;
  padding-inline: var(--space-md);
}
.search {
  flex: 1;
}
.banner {
  flex: none;
  margin: 0 var(--space-md) var(--space-sm);
}
