.segments {
  display: flex;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
}
.segments button {
  height: 26px;
  padding: 0 11px;
  border-radius: 7px;
  color: var(--text-muted);
  font-weight: 500;
}
.segments button[aria-pressed='true'] {
  background: var(--surface-hover);
  color: var(--text);
}

.controls {
  overflow-y: auto;
  scrollbar-width: thin;
}
.controls section {
  padding: 14px 16px;
}
.controls section + section {
  border-top: 1px solid var(--border);
}
.controls header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 10px;
}
.controls header p {
  color: var(--text-muted);
  font-size: 12px;
}
.controls [role='alert'] {
  position: sticky;
  bottom: 0;
  padding: 8px 16px;
  border-radius: 0 0 15px 15px;
  background: var(--danger-surface);
  color: var(--danger);
}

.commands {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 8px;
}
.commands:has(> :nth-child(4):last-child) {
  grid-template-columns: repeat(auto-fit, minmax(114px, 1fr));
}
.commands button {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 36px;
  padding: 0 12px;
  border-radius: 10px;
  background: var(--surface-muted);
  font-weight: 500;
  white-space: nowrap;
}
.commands button:hover {
  background: var(--surface-hover);
}
.commands button svg {
  color: var(--link);
}
.commands button[data-primary] {
  background: var(--primary);
}
.commands button[data-primary]:hover {
  background: #1d4ed8;
}
.commands button[data-primary],
.commands button[data-primary] svg {
  color: #ffffff;
}

.toggles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(114px, 1fr));
  gap: 8px;
}
.toggles button {
  height: 30px;
  border: 1px solid var(--border);
  border-radius: 15px;
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 500;
}
.toggles button:hover {
  background: var(--surface-muted);
  color: var(--text);
}
.toggles button[aria-pressed='true'] {
  border-color: var(--warning);
  background: var(--warning-surface);
  color: var(--warning);
}
