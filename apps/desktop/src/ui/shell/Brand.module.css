.brand {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  margin-right: auto;
  font-size: 17px;
  font-weight: 700;
  letter-spacing: -0.02em;
  user-select: none;
}
.brand > svg {
  width: 24px;
  fill: currentColor;
}
.phone {
  fill: var(--color-accent);
}
