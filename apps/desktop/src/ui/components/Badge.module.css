@layer components {
  .count {
    position: relative;
    display: inline-block;
    flex: none;
    min-width: 18px;
    padding: 0 5px;
    border-radius: var(--radius-pill);
    background: var(--color-accent);
    color: var(--color-on-accent);
    font: 700 var(--text-label)/18px var(--font-family-mono);
    text-align: center;
  }
  .pill {
    display: inline-flex;
    flex: none;
    align-items: center;
    gap: 5px;
    min-height: 24px;
    padding: 0 9px;
    border-radius: var(--radius-pill);
    background: var(--tone-soft);
    color: var(--tone);
    font-size: var(--text-label);
    font-weight: 600;
    white-space: nowrap;
  }
  .pill > svg {
    font-size: 14px;
  }
}
