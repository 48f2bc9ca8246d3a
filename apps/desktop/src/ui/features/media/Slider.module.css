.slider {
  flex: 1;
  min-width: 0;
  height: 24px;
  margin: 0;
  border-radius: var(--radius-sm);
  outline-offset: 0;
  background: linear-gradient(to right, var(--color-accent) var(--fill), var(--color-outline) 0)
    center / 100% 3px no-repeat;
  appearance: none;
}
.slider:enabled {
  cursor: pointer;
}
.slider::-webkit-slider-thumb {
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--color-accent);
  appearance: none;
}
.slider::-moz-range-thumb {
  width: 10px;
  height: 10px;
  border: 0;
  background: var(--color-accent);
}
.slider:disabled::-webkit-slider-thumb {
  opacity: 0;
}
.slider:disabled::-moz-range-thumb {
  opacity: 0;
}
