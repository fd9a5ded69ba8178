#preview {
  --surface: #ffffff;
  --fill: #e9edf4;
  --text: #111827;
  --text-secondary: #586274;
  color: var(--text);
  font:
    14px/20px Figtree_400Regular,
    system-ui,
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  #preview {
    --surface: #2a3242;
    --fill: #3b465b;
    --text: #f2f5fa;
    --text-secondary: #bcc5d4;
  }
}

#preview :is(h1, strong, legend) {
  font: inherit;
  font-family: Figtree_600SemiBold, system-ui, sans-serif;
}

#preview :is(button, select) {
  min-height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.buttons button {
  flex: 1 0 30%;
  white-space: nowrap;
}

/* A focused field already has the app's own border. */
#root input {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
#root div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}

/* Notification banners and the permission prompt */

.overlay {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

.system-card {
  margin: 8px;
  padding: 12px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 6px 28px #0005;
  pointer-events: auto;
}

.system-card p {
  margin: 0 0 10px;
  color: var(--text-secondary);
}

#preview .alert-text {
  width: 100%;
  padding: 0 4px;
  background: none;
  text-align: left;
}

.scrim {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
  pointer-events: auto;
}

/* At phone width, the panel is a tab in the screen's margin until it is opened. */

.panel {
  position: fixed;
  top: 50%;
  right: 0;
  z-index: 10001;
  translate: 0 -50%;
}

.panel > summary {
  position: absolute;
  top: calc(50% - 28px);
  right: 100%;
  width: 12px;
  height: 56px;
  border-radius: 8px 0 0 8px;
  background: #8892a3aa;
  list-style: none;
  cursor: pointer;
}

.controls {
  box-sizing: border-box;
  width: 300px;
  max-height: 94vh;
  overflow-y: auto;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 6px 28px #0004;
}

#preview .controls h1 {
  margin: 0;
  font-size: 17px;
}

.controls fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 14px 0 0;
  padding: 6px 0 0;
  border: 0;
}

.controls a {
  color: inherit;
}

.controls legend {
  padding: 0;
}

.control {
  display: grid;
  grid-template-columns: 92px minmax(0, 1fr);
  align-items: center;
}

/* On a wide window, the app, its dialogs and the overlay share one phone-sized frame. */

@media (min-width: 800px) {
  body {
    background: #8892a3;
  }

  #root,
  .overlay,
  body > div:not([id]):has([aria-modal]) {
    position: fixed;
    inset: 50% auto auto calc(50% - 357px);
    width: 390px;
    height: min(844px, 96vh);
    overflow: hidden;
    border-radius: 36px;
    translate: 0 -50%;
  }

  .panel {
    right: auto;
    left: calc(50% + 57px);
  }

  .panel[open] > summary {
    display: none;
  }
}
