.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
  padding: var(--space-xs) var(--space-md) var(--space-md);
  outline-offset: -2px;
  transition: background-color var(--motion-quick);
}
.card + .card {
  padding-top: 10px;
  border-top: 1px solid var(--color-hairline);
}
.card:focus-visible {
  border-radius: 11px;
}
.card:has(.opener:hover) {
  background: var(--color-pressed);
}
.content {
  position: relative;
  display: flex;
  align-items: flex-start;
  gap: 10px;
}
.texts {
  flex: 1;
  min-width: 0;
}
.heading {
  display: flex;
  align-items: flex-start;
  gap: 6px;
}
.heading > h4 {
  flex: 1;
  min-width: 0;
  font: var(--font-strong);
  overflow-wrap: anywhere;
}
.heading bdi {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.heading > time {
  flex: none;
  color: var(--color-text-secondary);
  font: var(--font-label);
  font-weight: 400;
  line-height: 20px;
}
.opener {
  display: block;
  font: inherit;
  text-align: start;
}
/* Extends the button over the picture and the text. */
.opener::after {
  content: '';
  position: absolute;
  inset: 0;
}
.dismiss {
  --height: 24px;
  margin: -2px -5px -2px -2px;
}
