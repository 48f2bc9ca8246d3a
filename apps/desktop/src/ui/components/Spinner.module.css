@layer components {
  .spinner {
    display: inline-block;
    flex: none;
    border: 2px solid color-mix(in srgb, currentColor 25%, transparent);
    border-top-color: currentColor;
    border-radius: 50%;
    animation: spin 0.8s linear infinite;
  }
  .loading {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: var(--space-md);
    height: 100%;
    padding: var(--space-xl);
    color: var(--color-text-secondary);
  }
  @keyframes spin {
    to {
      rotate: 1turn;
    }
  }
}
