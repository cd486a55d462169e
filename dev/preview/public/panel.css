:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #151d30);
  --border: light-dark(#e4e9f2, #26314a);
  --text-secondary: light-dark(#556074, #a0adc4);
  --primary: light-dark(#1b56b3, #8ab6ff);
  --primary-fill: light-dark(#1b56b3, #2c67d2);
}

body {
  min-height: 100dvh;
  margin: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#dde3ee, #060a14);
  color: light-dark(#101828, #f2f5fa);
  font:
    14px/20px 'Inter Variable',
    sans-serif;
}

#phone {
  flex: none;
  width: 390px;
  height: clamp(568px, 100dvh - 48px, 844px);
  border: 0;
  border-radius: 46px;
  box-shadow:
    0 0 0 9px light-dark(#101828, #26314a),
    0 24px 60px #10182855;
}

#panel {
  width: 320px;
  padding: 16px 0;
}

@media (max-width: 800px) {
  #phone {
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }

  #panel {
    display: none;
  }
}

h1 {
  margin: 0 0 4px;
  font-size: 22px;
  line-height: 28px;
}

h2 {
  margin: 18px 0 6px;
  color: var(--text-secondary);
  font-size: 12px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

p,
small {
  display: block;
  margin: 0;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 400;
}

button,
input {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
}

button,
label {
  cursor: pointer;
}

.card {
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
}

.row {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  padding: 7px 14px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  font-weight: 500;
  text-decoration: none;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row input[type='url'] {
  flex: 1;
  min-width: 0;
  outline: none;
}

.action {
  color: var(--primary);
  font-weight: 600;
}

[role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  appearance: none;
  border-radius: 12px;
  background: radial-gradient(circle, white 9.5px, transparent 10px) left / 24px no-repeat #8691a6;
  cursor: pointer;
  transition: background 180ms;
}

[role='switch']:checked {
  background-color: var(--primary-fill);
  background-position: right;
}
