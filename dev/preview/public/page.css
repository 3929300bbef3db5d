:root {
  color-scheme: light dark;
}
body {
  margin: 0;
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: grid;
  min-height: 100vh;
}

.page {
  --background: light-dark(#e2e8f0, #070c18);
  --surface: light-dark(#ffffff, #121b2e);
  --surface-muted: light-dark(#f1f5f9, #1e293b);
  --surface-hover: light-dark(#e2e8f0, #2a374b);
  --border: light-dark(#dbe3ec, #273449);
  --text: light-dark(#0f172a, #f8fafc);
  --text-muted: light-dark(#566579, #9aa8bc);
  --primary: #2563eb;
  --link: light-dark(#1d4ed8, #7db3fb);
  --danger: light-dark(#b91c1c, #fb8585);
  --danger-surface: light-dark(#fee2e2, #4a1d26);
  --warning: light-dark(#854d0e, #facc15);
  --warning-surface: light-dark(#fef3c7, #403615);

  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 40px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 20px;
  overflow: clip;
  background:
    radial-gradient(60% 80% at 18% 50%, #2563eb24, transparent),
    var(--background);
  color: var(--text);
  font-size: 13px;
}
.page[data-color-scheme='light'] {
  color-scheme: light;
}
.page[data-color-scheme='dark'] {
  color-scheme: dark;
}

:where(.page) :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
}
:where(.page) h2 {
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
:where(.page) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  transition: background-color 120ms;
}
:where(.page) button:active {
  opacity: 0.75;
}
:where(.page) svg {
  flex: none;
}

.phone {
  position: relative;
  width: 390px;
  height: 844px;
  padding: 12px;
  border-radius: 60px;
  background: #020409;
  box-shadow:
    inset 0 0 0 2px #475569,
    inset 0 0 0 4px #111827,
    0 24px 60px #02061759;
  transform-origin: top left;
  outline: 6px solid transparent;
  transition: outline-color 300ms;
}
.phone[data-ringing='true'] {
  outline-color: #ef444466;
}
/* The front camera */
.phone::before {
  content: '';
  position: absolute;
  top: 28px;
  left: calc(50% - 11px);
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: radial-gradient(#1e2a4a 20%, #000000 45%);
}
/* The power and volume keys */
.phone::after {
  content: '';
  position: absolute;
  top: 190px;
  right: -3px;
  width: 3px;
  height: 64px;
  border-radius: 0 3px 3px 0;
  background: #475569;
  box-shadow:
    0 100px #475569,
    0 150px #475569;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 48px;
  background: light-dark(#f1f5f9, #0f172a);
}

.panel {
  display: grid;
  flex: 1 1 590px;
  grid-template-columns: 1fr minmax(228px, 34%);
  gap: 16px;
  grid-template-rows: auto minmax(0, 1fr);
  max-width: 850px;
  max-height: calc(100vh - 40px);
}
.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  align-items: center;
  gap: 12px;
}
.page-header img {
  width: 40px;
}
.page-header hgroup {
  flex: 1 0 150px;
}
.page-header h1 {
  font-size: 19px;
}
.page-header p {
  color: var(--text-muted);
}
.page-header a {
  display: flex;
  align-items: center;
  gap: 5px;
  margin-right: 4px;
  color: var(--link);
  font-weight: 500;
  text-decoration: none;
}
.page-header a:hover {
  text-decoration: underline;
}

@media (max-width: 630px) {
  .panel {
    grid-template: none / 1fr;
    max-height: none;
  }
}
