:root {
  color-scheme: light dark;
  --page: light-dark(#e9ebf0, #15171c);
  --card: light-dark(#ffffff, #1f222a);
  --control: light-dark(#eef0f5, #2c303b);
  --border: light-dark(#d3d7e0, #3a3f4d);
  --text: light-dark(#1b1f2a, #e6e8ee);
  --muted: light-dark(#535b6e, #a3aabb);
  --accent: light-dark(#2b57c9, #8fb0ff);
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  align-items: flex-start;
  gap: 32px;
  margin: 0;
  padding: 20px 32px;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px system-ui,
    sans-serif;
}

.phone {
  position: sticky;
  top: 20px;
  flex: none;
  overflow: hidden;
  border: 10px solid #0b0c10;
  border-radius: 40px;
  background: #0b0c10;
  box-shadow:
    0 0 0 2px #4a4f5c,
    0 16px 40px rgb(0 0 0 / 30%);
}

iframe {
  display: block;
  width: 380px;
  height: clamp(560px, 100vh - 60px, 820px);
  border: 0;
}

main {
  flex: 1;
  min-width: 300px;
}

h1 {
  margin: 8px 0 4px;
  font-size: 22px;
}

h2 {
  margin: 0;
  font-size: 15px;
}

#panel {
  margin-top: 16px;
  columns: 320px;
  column-gap: 12px;
}

.section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  break-inside: avoid;
  overflow-wrap: anywhere;
}

.note {
  margin: 0;
  color: var(--muted);
}

.row,
.field {
  display: flex;
  align-items: center;
  gap: 8px;
}

.row {
  flex-wrap: wrap;
}

.field {
  justify-content: space-between;
}

form {
  display: grid;
  gap: 8px;
}

form label {
  display: grid;
  gap: 2px;
  color: var(--muted);
}

form button {
  justify-self: start;
}

button,
select,
input {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--control);
  color: var(--text);
  font: inherit;
  accent-color: var(--accent);
}

select {
  max-width: 65%;
}

button {
  font-weight: 500;
  cursor: pointer;
}

button:enabled:hover {
  border-color: var(--accent);
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

.system-overlay {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding: 24px;
  background: rgb(0 0 0 / 60%);
}

.system-overlay.opaque {
  background: #0b0c10;
}

.system-overlay .section {
  width: 100%;
  padding: 24px;
  border-radius: 24px;
}

@media (width < 760px) {
  body {
    flex-direction: column;
    align-items: center;
    padding-inline: 8px;
  }

  .phone {
    position: relative;
    top: 0;
  }
}
