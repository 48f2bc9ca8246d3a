@layer components {
  .skeleton {
    display: block;
    flex: none;
    height: 10px;
    border-radius: var(--radius-sm);
    background: var(--color-raised);
    animation: pulse 1s ease-in-out infinite alternate;
  }
  .list {
    overflow: hidden;
  }
  .row {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    padding: var(--space-md) var(--space-lg);
  }
  .lines {
    display: grid;
    flex: 1;
    gap: 10px;
  }
  @keyframes pulse {
    to {
      opacity: 0.5;
    }
  }
}
