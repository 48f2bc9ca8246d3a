@layer components {
  .group {
    display: inline-flex;
    flex: none;
    gap: 2px;
    padding: 3px;
    border-radius: var(--radius-md);
    background: var(--color-page);
    box-shadow: inset 0 0 0 1px var(--color-hairline);
  }
  .segment {
    position: relative;
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: 6px;
    height: 30px;
    padding: 0 var(--space-md);
    border-radius: 7px;
    color: var(--color-text-secondary);
    font-size: var(--text-caption);
    font-weight: 600;
    white-space: nowrap;
    transition:
      background-color var(--motion-quick),
      color var(--motion-quick);
  }
  .segment > svg {
    font-size: 16px;
  }
  .segment > input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
  .segment:hover {
    color: var(--color-text);
  }
  .segment:has(:checked) {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }
}
