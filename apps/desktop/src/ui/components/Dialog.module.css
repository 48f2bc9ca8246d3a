@layer components {
  .modal {
    flex-direction: column;
    max-width: calc(100vw - 48px);
    max-height: calc(100vh - 48px);
    margin: auto;
    overflow: hidden;
    border: 1px solid var(--color-hairline);
    border-radius: var(--radius-lg);
    background: var(--color-card);
    box-shadow: var(--shadow-overlay);
    color: var(--color-text);
    animation: enter var(--motion-quick);
  }
  .modal[open] {
    display: flex;
  }
  .modal::backdrop {
    background: var(--color-scrim);
  }
  .header {
    display: flex;
    align-items: flex-start;
    gap: var(--space-md);
    padding: 20px var(--space-lg) var(--space-sm) var(--space-xl);
  }
  .header > h2 {
    flex: 1;
    padding-top: 2px;
    font: var(--font-heading);
    letter-spacing: -0.01em;
    overflow-wrap: anywhere;
  }
  .body {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: var(--space-md);
    padding: var(--space-xs) var(--space-xl) var(--space-xl);
    overflow-y: auto;
  }
  .body > p {
    color: var(--color-text-secondary);
    overflow-wrap: anywhere;
  }
  .actions {
    display: flex;
    justify-content: flex-end;
    gap: var(--space-sm);
    padding: var(--space-md) var(--space-lg);
    border-top: 1px solid var(--color-hairline);
    background: var(--color-bar);
  }
  @keyframes enter {
    from {
      translate: 0 8px;
      scale: 0.98;
    }
  }
}
