:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

/* A phone with a home button. */
@media (max-width: 375px) and (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: light-dark(#f5f7fc, #0b1120);
}

#root {
  display: flex;
}

* {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* SafeAreaProvider reads the insets from an element padded with env(), which is zero on a desktop. */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* A phone keeps the layout of a covered screen. Without one, its list would draw every row to fill the view. */
#root [style='display: none;'] {
  display: flex !important;
  visibility: hidden;
}

[style*='visibility: visible'] {
  visibility: inherit !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: light-dark(#101828, #f2f5fa);
  pointer-events: none;
}

.status-bar {
  inset: 0 7% auto 9%;
  height: var(--inset-top);
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.status-bar::before {
  content: '9:41';
  font-size: clamp(12px, var(--inset-top) / 3, 16px);
  font-weight: 600;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.build-error {
  margin: var(--inset-top) 16px;
  overflow: auto;
  color: light-dark(#be251c, #ff9a90);
  font-size: 12px;
  white-space: pre-wrap;
}

.pager {
  flex: 1;
  min-height: 0;
  display: flex;
  overflow: auto hidden;
  scroll-snap-type: x mandatory;
}

.pager-page {
  flex: 0 0 100%;
  min-width: 0;
  display: flex;
  flex-direction: column;
  scroll-snap-align: start;
}

.image-cover,
.image-contain,
.pdf-pages {
  position: absolute;
  width: 100%;
  height: 100%;
}

.image-cover {
  object-fit: cover;
}

.image-contain {
  object-fit: contain;
}

.pdf-pages {
  overflow-y: auto;
}

.pdf-pages canvas {
  display: block;
  width: 100%;
  margin-bottom: 10px;
}

.calendar-backdrop {
  flex: 1;
  display: grid;
  place-items: center;
  background: #0007;
}

.calendar {
  box-sizing: border-box;
  width: min(340px, 100% - 16px);
  padding: 12px;
  border-radius: 20px;
  background: light-dark(white, #1e2840);
}

.calendar header,
.calendar footer {
  display: flex;
  align-items: center;
  justify-content: end;
  color: light-dark(#1b56b3, #8ab6ff);
  font-weight: 600;
}

.calendar header {
  font-size: 26px;
}

.calendar h2 {
  flex: 1;
  margin: 0 8px;
  color: CanvasText;
  font-size: 17px;
}

.calendar button {
  height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.calendar-days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  text-align: center;
}

.calendar-days span {
  padding: 6px 0;
  font-size: 12px;
  opacity: 0.65;
}

.calendar-days button {
  padding: 0;
}

.calendar-days button:disabled {
  opacity: 0.3;
  cursor: default;
}

.calendar-days button[aria-pressed='true'] {
  background: light-dark(#1b56b3, #2c67d2);
  color: white;
  font-weight: 600;
}
