@layer components {
  .banner {
    display: flex;
    flex: none;
    align-items: center;
    gap: var(--space-md);
    padding: 10px var(--space-md);
    border: 1px solid color-mix(in srgb, var(--tone) 24%, transparent);
    border-radius: var(--radius-md);
    background: var(--tone-soft);
    text-align: start;
  }
  .banner > svg {
    color: var(--tone);
    font-size: 20px;
  }
  .text {
    flex: 1;
    min-width: 0;
    font-size: var(--text-caption);
    overflow-wrap: anywhere;
  }
  .text > strong {
    display: block;
    font-size: var(--text-body);
    font-weight: 600;
  }
}
