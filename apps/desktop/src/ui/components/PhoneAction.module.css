@layer components {
  .action {
    display: grid;
    flex: 1;
    justify-items: center;
    gap: 3px;
    padding: var(--space-sm) 6px 6px;
    border-radius: var(--radius-md);
    background: var(--color-pressed);
    font: var(--font-label);
    white-space: nowrap;
    transition:
      background-color var(--motion-quick),
      opacity var(--motion-quick);
  }
  .action > svg {
    color: var(--color-accent);
    font-size: 18px;
  }
  .action:hover:enabled {
    background: color-mix(in srgb, var(--color-accent) 18%, transparent);
  }
  .action:active:enabled {
    opacity: 0.74;
  }
  .action:disabled {
    opacity: 0.45;
  }
  .action.action[aria-pressed='true'] {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }
  .action[aria-pressed='true'] > svg {
    color: inherit;
  }
  @media (height < 720px) {
    .action {
      display: flex;
      flex: auto;
      align-items: center;
      justify-content: center;
      padding: 7px var(--space-xs);
    }
    .action > svg {
      font-size: 15px;
    }
  }
}
