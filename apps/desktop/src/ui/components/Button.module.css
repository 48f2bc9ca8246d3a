@layer components {
  .button {
    position: relative;
    display: inline-grid;
    place-items: center;
    flex: none;
    height: var(--height);
    padding: 0 var(--padding);
    border-radius: var(--radius-md);
    font-weight: 600;
    white-space: nowrap;
    transition:
      background-color var(--motion-quick),
      color var(--motion-quick),
      opacity var(--motion-quick);
  }
  .button:active:enabled {
    opacity: 0.8;
  }
  .button:disabled {
    opacity: 0.45;
  }
  .content {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
  }
  .content > svg {
    font-size: var(--icon-size);
  }
  .button[aria-busy] .content {
    opacity: 0;
  }
  .spinner {
    position: absolute;
  }
  .small {
    --height: 30px;
    --padding: var(--space-md);
    --icon-size: 16px;
    border-radius: 8px;
    font-size: var(--text-caption);
  }
  .medium {
    --height: 36px;
    --padding: var(--space-lg);
    --icon-size: 18px;
  }
  .large {
    --height: 44px;
    --padding: var(--space-xl);
    --icon-size: 20px;
    border-radius: 14px;
  }
  .iconOnly {
    width: var(--height);
    padding: 0;
  }
  .primary {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }
  .success {
    background: var(--color-success);
    color: var(--color-page);
  }
  .secondary {
    background: var(--color-raised);
    box-shadow: inset 0 0 0 1px var(--color-hairline);
    color: var(--color-text);
  }
  .ghost {
    color: var(--color-text-secondary);
  }
  .danger {
    background: var(--color-error-soft);
    color: var(--color-error);
  }
  .primary:hover:enabled {
    background: color-mix(in srgb, var(--color-accent) 86%, var(--color-text));
  }
  .success:hover:enabled {
    background: color-mix(in srgb, var(--color-success) 86%, var(--color-text));
  }
  .secondary:hover:enabled {
    background: color-mix(in srgb, var(--color-raised) 93%, var(--color-text));
  }
  .ghost:hover:enabled {
    background: var(--color-pressed);
    color: var(--color-text);
  }
  .danger:hover:enabled {
    box-shadow: inset 0 0 0 1px var(--color-error);
  }
  .button[aria-pressed='true'] {
    background: var(--color-accent-soft);
    color: var(--color-accent);
  }
}
