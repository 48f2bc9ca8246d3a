@layer components {
  .group {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 10px;
  }
  .card {
    composes: card from global;
  }
  .card > * + * {
    border-top: 1px solid var(--color-hairline);
  }
  .row {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    padding: var(--space-md) var(--space-lg);
  }
  .tile {
    display: grid;
    flex: none;
    place-items: center;
    width: 36px;
    height: 36px;
    border-radius: var(--radius-md);
    background: var(--color-raised);
    color: var(--color-accent);
    font-size: 20px;
  }
  .text {
    flex: 1;
    min-width: 0;
    color: var(--color-text-secondary);
    font-size: var(--text-caption);
    overflow-wrap: anywhere;
  }
  .text > strong {
    display: block;
    color: var(--color-text);
    font-size: var(--text-body);
    font-weight: 500;
  }
}
