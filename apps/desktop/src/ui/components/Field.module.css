@layer components {
  .field {
    position: relative;
    display: grid;
    gap: 6px;
    min-width: 0;
  }
  .label {
    color: var(--color-text-secondary);
    font-size: var(--text-caption);
    font-weight: 500;
  }
  .control {
    width: 100%;
    min-width: 0;
    min-height: 36px;
    padding: 7px var(--space-md);
    border: 1px solid var(--color-outline);
    border-radius: var(--radius-md);
    background: var(--color-page);
    outline-offset: -1px;
  }
  .control:disabled {
    opacity: 0.45;
  }
  .control[aria-invalid='true'] {
    border-color: var(--color-error);
    outline-color: var(--color-error);
  }
  textarea.control {
    max-height: calc(8lh + 16px);
    field-sizing: content;
    resize: none;
  }
  .hint,
  .error {
    font-size: var(--text-caption);
  }
  .hint {
    color: var(--color-text-secondary);
  }
  .error {
    color: var(--color-error);
  }
  .select,
  .search {
    position: relative;
    display: flex;
    align-items: center;
    min-width: 0;
  }
  .select > svg,
  .search > svg {
    position: absolute;
    color: var(--color-text-secondary);
    font-size: 16px;
    pointer-events: none;
  }
  .select > svg {
    right: 10px;
  }
  .select > .control {
    padding-right: var(--space-xxl);
    appearance: none;
    text-overflow: ellipsis;
  }
  .search > svg {
    left: var(--space-md);
  }
  .search > .control {
    padding-inline: 36px;
    border-color: var(--color-hairline);
    background: var(--color-card);
  }
  .search > .control::-webkit-search-cancel-button {
    display: none;
  }
  .search > button {
    position: absolute;
    right: 3px;
  }
}
