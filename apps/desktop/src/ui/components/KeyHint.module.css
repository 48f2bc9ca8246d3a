@layer components {
  .hint {
    display: inline-flex;
    flex: none;
    gap: 3px;
  }
  .hint > kbd {
    min-width: 20px;
    padding: 0 5px;
    border: 1px solid var(--color-hairline);
    border-radius: 5px;
    background: var(--color-raised);
    color: var(--color-text-secondary);
    font: 500 11px/18px var(--font-family-mono);
    text-align: center;
  }
}
