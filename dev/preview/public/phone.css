.screen-layer {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}
.screen-layer[inert] {
  visibility: hidden;
}
/* A phone draws no permanent scroll bars. */
.screen-layer * {
  scrollbar-width: none;
}
.screen-layer :is(input, textarea) {
  outline: none;
}
[data-testid='qr-camera'] {
  background: radial-gradient(#475569, #0f172a);
}

.system-item {
  position: fixed;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  pointer-events: none;
}
.status-time,
.status-icons {
  top: 17px;
  width: 76px;
  height: 20px;
}
.status-time {
  left: 36px;
}
.status-icons {
  right: 28px;
}
.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

.lock-screen {
  align-items: center;
  padding: 120px 0 64px;
  background:
    radial-gradient(120% 60% at 20% 100%, #2563eb, transparent),
    radial-gradient(100% 60% at 100% 30%, #312e81, transparent), #0b1120;
  color: #ffffff;
}
.lock-screen p {
  margin: 0;
  font-size: 19px;
  opacity: 0.85;
}
.lock-screen time {
  flex: 1;
  font-size: 92px;
  font-weight: 300;
}
.lock-screen button {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 52px;
  padding: 0 28px;
  border: 0;
  border-radius: 26px;
  background: #ffffff29;
  color: inherit;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
