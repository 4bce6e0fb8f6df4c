@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-700.css';

:root {
  --surface: #201e26;
  --control: #2d2a36;
  --outline: #3d3949;
  --muted: #b4abc2;
  --accent: #ffb444;
  color-scheme: dark;
  accent-color: #8b3dff;
  background: #16151a;
  font:
    14px/1.4 Roboto,
    sans-serif;
}

* {
  margin: 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

.phone {
  border: 2px solid var(--outline);
  border-radius: 20px;
  background: #05000a;
  overflow: hidden;
}

iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 80px, 844px);
  border: 0;
}

aside {
  display: grid;
  flex: 1 1 280px;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 12px;
  max-width: 680px;
}

header,
.outputs {
  grid-column: 1 / -1;
}

section,
form,
ul {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

section {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

ul {
  padding: 0;
  list-style: none;
}

h1 {
  font-size: 20px;
}

h2 {
  font-size: 15px;
}

p {
  color: var(--muted);
  font-size: 13px;
}

pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

a,
code,
output {
  color: var(--accent);
  font: inherit;
  user-select: all;
}

output {
  font-size: 26px;
  font-weight: 700;
  letter-spacing: 3px;
}

button,
input,
select {
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--control);
  font: inherit;
}

button:enabled {
  cursor: pointer;
}

input[type='checkbox'] {
  width: 22px;
  height: 22px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  min-height: 36px;
}

.logins {
  gap: 2px;
}

.logins li {
  display: flex;
  justify-content: space-between;
}

.row button {
  flex: 1;
}

.outputs button {
  text-align: start;
}
