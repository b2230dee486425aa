/* The colours are the app's tokens, as LOOK.md lists them. */
:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f2f2f5;
  --surface-strong: #e4e5ea;
  --elevated: #ffffff;
  --text: #111216;
  --text-muted: #5d626c;
  --accent: #4350b8;
  --on-accent: #ffffff;
  --accent-tint: #ecedf8;
  --success: #17703f;
  --warning: #8a5300;
  --danger: #be2a30;
  --hairline: rgb(17 18 22 / 10%);
  --shadow: 0 8px 32px rgb(17 18 22 / 10%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0a0c;
    --surface: #1c1d21;
    --surface-strong: #2c2e34;
    --elevated: #131417;
    --text: #ecedf0;
    --text-muted: #a9adb6;
    --accent: #a9b2f7;
    --on-accent: #11142e;
    --accent-tint: #20222d;
    --success: #5fd394;
    --warning: #f2b95b;
    --danger: #ff8f8f;
    --hairline: rgb(236 237 240 / 12%);
    --shadow: 0 8px 32px rgb(0 0 0 / 50%);
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 system-ui,
    -apple-system,
    Inter,
    sans-serif;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2,
p {
  margin: 0;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  max-width: 100%;
  min-height: 44px;
  padding: 8px 16px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-decoration: none;
}

.button:hover {
  filter: brightness(1.08);
}

.button:active {
  opacity: 0.8;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
