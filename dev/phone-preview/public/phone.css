:root {
  --status-bar-height: 32px;
  --gesture-bar-height: 24px;
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that is read from it. */
body > [style*='safe-area-inset'] {
  padding: var(--status-bar-height) 0 var(--gesture-bar-height) !important;
}

/* Icon fonts keep their size when the text grows, as on Android. */
[style*='ionicons' i] {
  text-size-adjust: 100%;
}

.status-bar,
.gesture-bar {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 20px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--status-bar-height);
  color: #fff;
  font:
    500 13px system-ui,
    sans-serif;
  text-size-adjust: 100%;
}

.status-bar::before {
  content: '9:30';
}

.status-bar::after {
  content: '';
  width: 20px;
  height: 10px;
  border-radius: 3px;
  background: linear-gradient(to right, #fff 75%, #777 75%);
}

.gesture-bar {
  bottom: 10px;
  left: calc(50% - 54px);
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background: #fff;
}

.camera-picture {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: radial-gradient(circle at 35% 30%, #4a5368, #171a22 75%);
}

.camera-picture svg {
  padding: 10px;
  border-radius: 6px;
  background: #e8e8e8;
  color: #111;
  font-size: 120px;
  rotate: -4deg;
}
