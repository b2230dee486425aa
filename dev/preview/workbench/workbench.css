.workbench {
  --accent: light-dark(#4350b8, #a9b2f7);
  --muted: light-dark(#5d626c, #a9adb6);
  --border: light-dark(#e4e5ea, #2c2e34);
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  gap: 40px;
  padding: 0 24px;
  overflow: auto;
  background: light-dark(#f2f2f5, #141518);
  color: light-dark(#111216, #ecedf0);
  font:
    14px/20px Inter,
    system-ui,
    sans-serif;
}

.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #2c2e34;
  border-radius: 52px;
  box-shadow: 0 24px 64px rgb(0 0 0 / 18%);
}

.workbench iframe.landscape {
  width: 844px;
  height: 390px;
}

.workbench aside {
  flex: none;
  width: 288px;
}

.workbench h1 {
  margin: 0;
  font-size: 22px;
  line-height: 28px;
}

.workbench p,
.workbench small {
  display: block;
  margin: 0;
  color: var(--muted);
}

.workbench section {
  margin-top: 16px;
  border-radius: 16px;
  background: light-dark(#ffffff, #1c1d21);
}

.workbench section > * {
  display: flex;
  box-sizing: border-box;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  padding: 12px 16px;
  border: 0;
  background: none;
  font: inherit;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}

.workbench section > * + * {
  border-top: 1px solid var(--border);
}

.workbench a,
.workbench button {
  color: var(--accent);
}

.workbench input {
  appearance: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #ffffff 9px, transparent 10px) 0 / 24px no-repeat #8b909a;
  transition: background 120ms;
  cursor: inherit;
}

.workbench input:checked {
  background-color: #4350b8;
  background-position: 100%;
}
