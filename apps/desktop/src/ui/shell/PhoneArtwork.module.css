/* A wallpaper has the same colours in both themes. */
.artwork {
  --bezel: #0b0f1c;
  --sky-top: #3562ee;
  --sky-bottom: #f6b3c8;
  --sun: #fff3dc;
  --hill: #16238080;
}
.body {
  fill: var(--bezel);
  stroke: var(--color-outline);
  stroke-width: 1.2;
}
.key {
  fill: var(--color-outline);
}
.camera {
  fill: var(--bezel);
}
.skyTop {
  stop-color: var(--sky-top);
}
.skyBottom {
  stop-color: var(--sky-bottom);
}
.sun {
  fill: var(--sun);
}
.hill {
  fill: var(--hill);
}
.screen {
  transition:
    opacity var(--motion-transition),
    filter var(--motion-transition);
}
[data-status='paused'] > .screen {
  opacity: 0.5;
}
[data-status='offline'] > .screen {
  opacity: 0.35;
  filter: grayscale(1);
}
.emblem {
  fill: var(--tone);
  stroke: var(--color-card);
  stroke-width: 2.5;
}
.emblemIcon {
  color: var(--color-on-accent);
}
