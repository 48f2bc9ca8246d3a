@layer components {
  .host {
    inset: auto 0 88px;
    display: grid;
    justify-items: center;
    gap: var(--space-sm);
    margin: 0 auto;
    overflow: visible;
    background: none;
    color: var(--color-text);
    pointer-events: none;
  }
  .toast {
    display: flex;
    align-items: center;
    gap: 10px;
    max-width: min(520px, 100vw - 32px);
    padding: var(--space-sm) var(--space-sm) var(--space-sm) 14px;
    border: 1px solid var(--color-hairline);
    border-radius: 14px;
    background: var(--color-card);
    box-shadow: var(--shadow-overlay);
    pointer-events: auto;
    animation: enter var(--motion-transition);
  }
  .toast > svg {
    color: var(--tone);
    font-size: 20px;
  }
  .toast > p {
    font-weight: 500;
    overflow-wrap: anywhere;
  }
  @keyframes enter {
    from {
      translate: 0 16px;
    }
  }
}
