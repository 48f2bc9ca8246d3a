@layer components {
  .split {
    display: grid;
    flex: 1;
    grid-template-rows: minmax(0, 1fr);
    min-height: 0;
  }
  .pane {
    display: flex;
    flex-direction: column;
    min-width: 0;
    min-height: 0;
  }
  .pane + .pane {
    border-left: 1px solid var(--color-hairline);
  }
  .header {
    display: flex;
    flex: none;
    align-items: center;
    gap: var(--space-sm);
    min-height: 70px;
    padding: var(--space-md) var(--space-lg);
  }
  .titles {
    flex: 1;
    min-width: 0;
  }
  .titles > h2 {
    font: var(--font-heading);
    letter-spacing: -0.01em;
  }
  .titles > p {
    color: var(--color-text-secondary);
    font-size: var(--text-caption);
  }
  .sectionLabel {
    color: var(--color-text-tertiary);
    font-size: var(--text-label);
    font-weight: 600;
    letter-spacing: 0.07em;
    text-transform: uppercase;
  }
}
