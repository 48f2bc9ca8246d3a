@layer components {
  .switch {
    display: flex;
    flex: none;
    align-items: center;
    width: 42px;
    height: 24px;
    padding: 0 4px;
    border: 1px solid var(--color-outline);
    border-radius: var(--radius-pill);
    background: var(--color-raised);
    transition: background-color var(--motion-quick);
  }
  .switch::before {
    content: '';
    width: 14px;
    height: 14px;
    border-radius: 50%;
    background: var(--color-text-secondary);
    transition:
      translate var(--motion-quick),
      scale var(--motion-quick);
    forced-color-adjust: none;
  }
  .switch[aria-checked='true'] {
    border-color: var(--color-accent);
    background: var(--color-accent);
  }
  .switch[aria-checked='true']::before {
    background: var(--color-on-accent);
    translate: 18px;
    scale: 1.15;
  }
  .switch:disabled {
    opacity: 0.45;
  }
}
