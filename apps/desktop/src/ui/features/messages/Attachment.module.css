/* The size is fixed, so that the conversation does not move when a picture arrives. */
.thumbnail {
  width: 260px;
  max-width: 100%;
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border-radius: var(--radius-lg);
  background: var(--color-raised);
}
.thumbnail > img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.full {
  justify-self: center;
  max-width: 100%;
  max-height: calc(100vh - 220px);
  border-radius: var(--radius-md);
}
.link {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) 14px;
  border-radius: var(--radius-md);
  background: var(--color-raised);
  color: var(--color-text);
  font: var(--font-strong);
  text-decoration: none;
}
