/* The colour variables are generated from the app's theme, into theme.css. */
@import './fonts.css';
@import './buttons.css';

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  width: 340px;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px 'IBM Plex Sans',
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 0 0 20px 20px;
  background: linear-gradient(var(--gradientStart), var(--gradientEnd));
  color: var(--onGradient);
}

header strong {
  flex: 1;
  font-size: 18px;
  font-weight: 600;
}

header span {
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--gradientOverlay);
  font-size: 12px;
  font-weight: 600;
}

main,
.skeleton,
.code-card {
  display: flex;
  flex-direction: column;
  align-items: center;
  align-self: stretch;
  justify-content: center;
  gap: 6px;
}

main {
  min-height: 260px;
  padding: 20px 16px 16px;
  text-align: center;
  overflow-wrap: anywhere;
}

.title {
  font-size: 18px;
  font-weight: 600;
  line-height: 24px;
}

.message,
.entry-name,
.account {
  color: var(--textSecondary);
}

.tile {
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  margin-bottom: 8px;
  border-radius: 18px;
  background: var(--surfaceInset);
  color: var(--textSecondary);
}

.tile svg {
  width: 30px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tile.brand {
  background: var(--primaryContainer);
  color: var(--primary);
}

.tile.success {
  background: var(--successContainer);
  color: var(--success);
}

.tile.warning {
  background: var(--warningContainer);
  color: var(--warning);
}

.tile.danger {
  background: var(--dangerContainer);
  color: var(--danger);
}

.line {
  width: 70%;
  height: 14px;
  margin-top: 4px;
  border-radius: 999px;
  background: var(--surfaceInset);
}

.line.short {
  width: 45%;
}

.qr-code {
  max-width: 220px;
  max-height: 220px;
  margin-bottom: 8px;
  border: 1px solid var(--border);
  border-radius: 18px;
}

.code-card {
  margin-top: 8px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.code {
  word-spacing: -0.3em;
  font:
    600 32px/40px 'IBM Plex Mono',
    monospace;
}

.countdown {
  align-self: stretch;
  margin-top: 8px;
  border-radius: 999px;
  background: var(--primaryContainer);
  overflow: hidden;
}

.countdown-fill {
  height: 5px;
  background: var(--primary);
  transform-origin: left;
}

.account {
  display: flex;
  align-items: center;
  align-self: stretch;
  gap: 8px;
  margin: 10px 0 -8px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
  font-size: 13px;
}

.account-name {
  flex: 1;
  text-align: left;
}
