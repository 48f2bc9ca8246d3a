@layer components {
  .backdrop {
    fill: var(--color-accent-soft);
  }
  .surface {
    fill: light-dark(var(--color-card), var(--color-raised));
    stroke: color-mix(in srgb, var(--color-accent) 40%, var(--color-page));
    stroke-width: 1.5;
  }
  .line {
    fill: color-mix(in srgb, var(--color-text-secondary) 30%, transparent);
  }
  .accent {
    fill: var(--color-accent);
  }
  .tint {
    fill: color-mix(in srgb, var(--color-accent) 35%, transparent);
  }
  .onAccent {
    fill: var(--color-on-accent);
  }
  .cursor {
    fill: var(--color-text);
    stroke: var(--color-page);
    stroke-linejoin: round;
    stroke-width: 2;
  }
  .emblem {
    fill: var(--tone);
    stroke: var(--color-page);
    stroke-width: 4;
  }
  .emblemIcon {
    color: var(--color-page);
  }
}
