export const PROFILE_STYLES = `
  :root {
    color-scheme: light dark;
    --background: light-dark(#f1f5f9, #0f172a);
    --surface: light-dark(#ffffff, #1e293b);
    --surface-muted: light-dark(#e8eef5, #2a374b);
    --border: light-dark(#dbe3ec, #334155);
    --text: light-dark(#0f172a, #f8fafc);
    --text-secondary: light-dark(#334155, #cbd5e1);
    --text-muted: light-dark(#566579, #9aa8bc);
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    max-width: 800px; margin: auto; padding: 48px 16px;
    background: var(--background); color: var(--text);
    font: 15px/1.5 -apple-system, 'Segoe UI', Roboto, system-ui, sans-serif;
    overflow-wrap: anywhere;
  }
  h1 { display: flex; flex-wrap: wrap; align-items: center; gap: 0 12px; font-size: 28px; }
  h2 { margin-bottom: 4px; font-size: 18px; }
  p, dd { color: var(--text-secondary); }
  dl { margin-bottom: 20px; }
  dt { margin-top: 12px; }
  code { color: var(--text); font: 0.95em ui-monospace, Menlo, monospace; user-select: all; }
  section {
    margin-top: 20px; padding: 24px;
    border: 1px solid var(--border); border-radius: 12px; background: var(--surface);
  }
  li { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 16px; padding-top: 12px; }
  li + li { margin-top: 12px; border-top: 1px solid var(--border); }
  li div { flex: 1 1 240px; }
  li p { color: var(--text-muted); font-size: 13px; }
  .label {
    color: var(--text-muted); font-size: 12px; font-weight: 700;
    letter-spacing: 0.06em; text-transform: uppercase;
  }
  .pairing { display: flex; flex-wrap: wrap; align-items: center; justify-content: center; gap: 20px 28px; }
  .pairing img {
    width: 246px; max-width: 100%; image-rendering: pixelated;
    border: 1px solid var(--border); border-radius: 12px;
  }
  .pairing div { flex: 1 1 280px; }
  .fingerprint { font-size: 12px; }
  .chip {
    padding: 3px 10px; border-radius: 12px; font-size: 12px; font-weight: 600;
    background: light-dark(#dbeafe, #1e3a6e); color: light-dark(#1d4ed8, #93c5fd);
  }
  .button {
    display: inline-flex; align-items: center; min-height: 48px; padding: 0 20px;
    border: 0; border-radius: 14px; background: var(--surface-muted); color: var(--text);
    font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
  }
  .button:hover { filter: brightness(0.94); }
  .notice { flex-basis: 100%; padding: 10px 14px; border-radius: 12px; font-size: 13px; }
  .notice code { color: inherit; }
  .primary { background: #2563eb; color: #ffffff; }
  .danger { background: light-dark(#fee2e2, #4a1d26); color: light-dark(#b91c1c, #fb8585); }
  .success { background: light-dark(#d1fae5, #064e3b); color: light-dark(#047857, #34d399); }
  .warning, .notice { background: light-dark(#fef3c7, #403615); color: light-dark(#854d0e, #facc15); }
`;
