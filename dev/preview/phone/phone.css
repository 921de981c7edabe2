:root {
  --inset-top: 47px;
  --inset-bottom: 28px;
}

@media (max-height: 600px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Browsers report no insets in a frame, so the element that measures them gets a phone's. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 28px;
  color: white;
  font: min(15px, var(--inset-top) * 0.65) PlusJakartaSans-Bold;
}

.status-bar time {
  flex: 1;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: rgb(128 140 135 / 55%);
}

.date-picker {
  margin: auto;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding: 20px;
  border-radius: 24px;
  background: white;
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 40%);
}

.date-picker > * {
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid #82918a;
  border-radius: 12px;
  background: none;
  color: #0c3b2e;
  font: 16px PlusJakartaSans-Bold;
}

.date-picker input {
  grid-column: span 2;
}

.schematic-map {
  position: absolute;
  width: 100%;
  height: 100%;
  background: white;
  touch-action: none;
  user-select: none;
}
