/* Size containment makes the control panel alone determine the row's height. */
.tray {
  display: flex;
  flex-direction: column;
  min-height: 320px;
  padding-top: 4px;
  contain: size;
}
.tray h2 {
  padding: 18px 16px 10px;
}
.tray ul {
  padding: 0 12px 4px;
  overflow-y: auto;
  list-style: none;
  scrollbar-width: thin;
}
.tray-empty {
  margin: auto;
  padding: 0 32px 48px;
  color: var(--text-muted);
  line-height: 1.5;
  text-align: center;
}
.tray-note {
  margin-top: auto;
  padding: 12px 16px;
  border-top: 1px solid var(--border);
  color: var(--text-muted);
  line-height: 1.4;
}

.tile {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 8px 12px 0;
  padding: 12px;
  border-radius: 10px;
  background: var(--surface-muted);
  color: var(--text-muted);
}
.tile strong {
  flex: 1;
}
.tile span {
  font-size: 12px;
}
button.tile {
  text-align: start;
  color: var(--text);
}
button.tile:hover {
  background: var(--surface-hover);
}
button.tile[aria-pressed='true'] {
  background: var(--primary);
  color: #ffffff;
}
.tile[data-ringing='true'] {
  background: #dc2626;
  color: #ffffff;
}

.notification {
  margin-bottom: 8px;
  border-radius: 12px;
  background: var(--surface-muted);
}
.notification:has(.content:hover) {
  background: var(--surface-hover);
}
.notification[data-kind='incomingCall'] {
  background: var(--danger-surface);
}
.notification .content {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 3px 8px;
  width: 100%;
  padding: 10px 12px;
  text-align: start;
}
.notification :is(strong, span) {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.notification :is(time, span) {
  color: var(--text-muted);
  font-size: 12px;
}
.notification span {
  grid-column: 1 / -1;
}
.notification .action {
  margin: -4px 0 6px 4px;
  padding: 6px 8px;
  border-radius: 8px;
  color: var(--link);
  font-weight: 500;
}
.notification .action:hover {
  background: var(--surface);
}
