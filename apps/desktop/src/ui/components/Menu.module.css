@layer components {
  .menu {
    width: max-content;
    min-width: 200px;
  }
  .item {
    position: relative;
    display: flex;
    align-items: center;
    gap: 10px;
    width: 100%;
    padding: var(--space-sm) 10px;
    border-radius: 7px;
    outline-offset: -2px;
    font-weight: 400;
    text-align: start;
  }
  .item > svg {
    color: var(--color-text-secondary);
    font-size: 18px;
  }
  .item:hover:enabled,
  .item:focus-visible {
    background: var(--color-pressed);
  }
  .item:disabled {
    opacity: 0.45;
  }
  .item > .check {
    color: var(--color-accent);
  }
  .text {
    flex: 1;
    overflow-wrap: anywhere;
  }
  .text > small {
    display: block;
    color: var(--color-text-secondary);
    font-size: var(--text-label);
  }
  .danger,
  .danger > svg {
    color: var(--color-error);
  }
  .separated {
    margin-top: 13px;
  }
  .separated::before {
    content: '';
    position: absolute;
    inset: -7px -6px auto;
    border-top: 1px solid var(--color-hairline);
  }
}
