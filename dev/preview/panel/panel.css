body {
  margin: 0;
  background: #dde3df;
  color: #10241d;
  font: 13px/1.4 PlusJakartaSans-Medium;
}

.workbench {
  --phone-height: clamp(620px, 100vh - 52px, 844px);
  display: flex;
  flex-wrap: wrap;
  align-content: center;
  justify-content: center;
  gap: 24px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
}

.station {
  display: flex;
  gap: 16px;
}

.station + .station {
  flex-direction: row-reverse;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: var(--phone-height);
  border: 10px solid #0e1512;
  border-radius: 54px;
  background: #0c3b2e;
  box-shadow: 0 20px 40px -16px rgb(8 41 31 / 55%);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 252px;
  height: calc(var(--phone-height) + 20px);
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.panel h1 {
  margin: 6px 2px;
  font: 18px PlusJakartaSans-ExtraBold;
}

.panel h2 {
  margin: 0;
  color: #475569;
  font: 11px PlusJakartaSans-ExtraBold;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.panel p {
  margin: 0;
  color: #475569;
}

.panel strong {
  font: 13px PlusJakartaSans-Bold;
}

.panel a {
  color: #0c3b2e;
}

.panel-section,
.panel article {
  display: grid;
  gap: 6px;
}

.panel-section {
  padding: 12px;
  border-radius: 14px;
  background: white;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 26px;
}

.panel input {
  width: 18px;
  height: 18px;
  accent-color: #0c3b2e;
}

.panel button,
.panel select {
  padding: 6px;
  border: 0;
  border-radius: 8px;
  background: #e3eee8;
  color: #0c3b2e;
  font: 12px PlusJakartaSans-Bold;
  cursor: pointer;
}

.panel select {
  width: 136px;
}

.panel button:hover {
  background: #fff0c7;
}

.panel button small {
  display: block;
  font: 11px PlusJakartaSans-Medium;
}

.panel .notification {
  background: #fff7e0;
  text-align: left;
}

.button-row {
  display: flex;
  gap: 4px;
}

.button-row > * {
  flex: auto;
  white-space: nowrap;
}
