.route {
  border: 1px solid var(--color-hairline);
  border-radius: 12px;
  background: var(--color-page);
}
.causes {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg) var(--space-lg) 64px;
  border-top: 1px solid var(--color-hairline);
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.causes > li {
  position: relative;
}
.causes > li::before {
  content: '';
  position: absolute;
  top: 6px;
  left: -33px;
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: var(--color-outline);
}
.causes strong {
  display: block;
  color: var(--color-text);
  font-weight: 600;
}
