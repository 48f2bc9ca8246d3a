@layer components {
  .popover {
    inset: auto;
    max-width: calc(100vw - 32px);
    max-height: 70vh;
    margin: 6px 0;
    padding: 6px;
    border: 1px solid var(--color-hairline);
    border-radius: 12px;
    background: light-dark(
      var(--color-card),
      color-mix(in srgb, var(--color-card), var(--color-raised))
    );
    box-shadow: var(--shadow-overlay);
    color: var(--color-text);
    position-anchor: auto;
    position-try-fallbacks:
      flip-block,
      flip-inline,
      flip-block flip-inline;
  }
  .bottomStart {
    position-area: bottom span-right;
  }
  .bottomEnd {
    position-area: bottom span-left;
  }
  .topStart {
    position-area: top span-right;
  }
  .topEnd {
    position-area: top span-left;
  }
  .left {
    margin: 0 var(--space-md);
    position-area: left span-top;
  }
}
