@import './base.css';

body {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr);
  min-height: 100dvh;
  text-align: center;
  text-wrap: balance;
  overflow-wrap: anywhere;
}

main {
  place-self: center;
  max-width: 27rem;
  padding: 48px 24px;
}

.notice-icon {
  display: inline-grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: 24px;
  border-radius: 24px;
  background: var(--accent-tint);
  color: var(--accent);
}

.notice-icon .icon {
  width: 30px;
  height: 30px;
}

h1 {
  margin-bottom: 8px;
  font-size: 1.75rem;
  line-height: 1.22;
  letter-spacing: -0.02em;
}

p,
footer {
  color: var(--text-muted);
}

.button {
  min-height: 52px;
  margin-top: 24px;
  padding-inline: 24px;
}

footer {
  padding: 24px;
  font-size: 0.8125rem;
}
