/* The kit's styles are layered, so a class from a screen always overrides them. */
@layer base, components;

@layer base {
  *,
  *::before,
  *::after {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    border: 0 solid;
    scrollbar-color: color-mix(in srgb, var(--color-outline) 60%, transparent) transparent;
    scrollbar-width: thin;
  }
  :root {
    --shadow-overlay:
      0 16px 48px light-dark(rgb(23 29 46 / 16%), rgb(0 0 0 / 60%)), 0 2px 6px rgb(0 0 0 / 8%);
    accent-color: var(--color-accent);
  }
  body {
    background: var(--color-page);
    color: var(--color-text);
    font: var(--font-body);
    -webkit-font-smoothing: antialiased;
  }
  #root {
    display: flex;
    flex-direction: column;
    height: 100dvh;
  }
  h1,
  h2,
  h3,
  h4,
  button,
  input,
  select,
  textarea {
    color: inherit;
    font: inherit;
  }
  button {
    background: none;
  }
  button:enabled {
    cursor: pointer;
  }
  a {
    color: var(--color-accent);
  }
  ul,
  ol {
    list-style: none;
  }
  svg {
    flex: none;
  }
  ::placeholder {
    color: var(--color-text-tertiary);
  }
  :focus-visible {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
  }
  [data-tone='neutral'] {
    --tone: var(--color-text-secondary);
    --tone-soft: var(--color-raised);
  }
  [data-tone='info'] {
    --tone: var(--color-accent);
    --tone-soft: var(--color-accent-soft);
  }
  [data-tone='success'] {
    --tone: var(--color-success);
    --tone-soft: var(--color-success-soft);
  }
  [data-tone='warning'] {
    --tone: var(--color-warning);
    --tone-soft: var(--color-warning-soft);
  }
  [data-tone='error'] {
    --tone: var(--color-error);
    --tone-soft: var(--color-error-soft);
  }
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}

@layer components {
  .card {
    border: 1px solid var(--color-hairline);
    border-radius: 12px;
    background: var(--color-card);
  }
}
