@layer components {
  .state {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: var(--space-sm);
    padding: var(--space-xl);
    text-align: center;
    overflow-wrap: anywhere;
  }
  .state > h2 {
    max-width: 440px;
    margin-top: var(--space-md);
    font: var(--font-heading);
    letter-spacing: -0.01em;
    text-wrap: balance;
  }
  .state > p {
    max-width: 360px;
    color: var(--color-text-secondary);
    text-wrap: pretty;
  }
  .actions {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: var(--space-sm);
    margin-top: var(--space-md);
  }
  .compact {
    gap: var(--space-xs);
    padding: var(--space-lg);
  }
  .compact > h2 {
    margin-top: var(--space-sm);
    font-size: var(--text-body);
    line-height: 20px;
    letter-spacing: 0;
  }
  .compact > p {
    font-size: var(--text-caption);
  }
}
