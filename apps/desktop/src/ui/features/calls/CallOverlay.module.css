.banners {
  position: fixed;
  inset: 68px 0 auto;
  z-index: 5;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
  width: min(560px, 100vw - 2 * var(--space-lg));
  margin-inline: auto;
}
.banner {
  display: flex;
  align-items: center;
  gap: var(--space-lg);
  padding: var(--space-lg);
  border: 1px solid var(--color-success);
  border-radius: var(--radius-lg);
  background: var(--color-card);
  box-shadow: var(--shadow-overlay);
  animation: enter var(--motion-transition);
}
.caller {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  gap: var(--space-md);
}
.pulse {
  display: flex;
  flex: none;
  border-radius: var(--radius-pill);
  box-shadow: 0 0 0 4px var(--color-success-soft);
}
.text {
  display: grid;
  justify-items: start;
  min-width: 0;
}
.text > small {
  max-width: 100%;
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.name {
  font: var(--font-lead);
  font-weight: 600;
  overflow-wrap: anywhere;
}
.actions {
  display: flex;
  flex: none;
  gap: var(--space-sm);
}
@media (prefers-reduced-motion: no-preference) {
  .pulse {
    animation: pulse 1.4s ease-out infinite;
  }
}
@keyframes enter {
  from {
    translate: 0 16px;
  }
}
@keyframes pulse {
  from {
    box-shadow: 0 0 0 0 var(--color-success);
  }
  to {
    box-shadow: 0 0 0 10px transparent;
  }
}
