.page {
  display: flex;
  align-items: center;
  gap: clamp(40px, 7vw, 112px);
  margin: auto;
  padding: var(--space-sm) 40px 48px;
}
.introduction {
  display: grid;
  gap: var(--space-xl);
  max-width: 400px;
}
.title {
  max-width: 9em;
  font-size: clamp(34px, 3.6vw, 46px);
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -0.035em;
}
.lead {
  margin-top: var(--space-md);
  color: var(--color-text-secondary);
  font: var(--font-lead);
}
.instructions {
  display: grid;
  gap: 20px;
  margin-block: var(--space-xs);
  color: var(--color-text-secondary);
  counter-reset: step;
}
.instructions > li {
  position: relative;
  padding-left: 48px;
  counter-increment: step;
}
.instructions > li::before {
  content: counter(step);
  position: absolute;
  top: 4px;
  left: 0;
  width: 32px;
  border-radius: 50%;
  background: var(--color-raised);
  color: var(--color-accent);
  font: 600 14px/32px var(--font-family-mono);
  text-align: center;
}
.instructions > li[aria-current]::before {
  background: var(--color-accent);
  color: var(--color-on-accent);
}
.instructions > li:not(:last-child)::after {
  content: '';
  position: absolute;
  inset: 40px auto -20px 15.5px;
  border-left: 1px solid var(--color-outline);
  opacity: 0.5;
}
.instructions strong {
  display: block;
  color: var(--color-text);
  font: var(--font-strong);
}
.privacy {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.privacy > svg {
  color: var(--color-success);
}
.card {
  display: grid;
  flex: none;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
  width: 372px;
  min-height: 504px;
  padding: var(--space-xl);
  border: 1px solid var(--color-hairline);
  border-radius: var(--radius-sheet);
  background: var(--color-card);
  box-shadow: var(--shadow-overlay);
}
