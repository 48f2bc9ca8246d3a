.thumbnail {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  overflow: hidden;
  border-radius: inherit;
  background: var(--color-raised);
  color: var(--color-text-tertiary);
  font-size: 28px;
  transition: scale var(--motion-quick);
}
.thumbnail > img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
  opacity: 0;
  transition: opacity var(--motion-quick);
}
.thumbnail[data-status='loaded'] > img {
  opacity: 1;
}
