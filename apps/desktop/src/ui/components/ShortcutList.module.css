@layer components {
  .list > div {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: var(--space-sm);
    min-height: 34px;
    border-bottom: 1px solid var(--color-hairline);
  }
  .list dd {
    display: flex;
    gap: var(--space-xs);
  }
}
