:is(nav, button)[hidden] {
  display: none !important;
}

.visually-hidden {
  position: absolute;
  top: 0;
  left: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

h1,
header p,
#items span,
#reply span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

#banner {
  padding: 8px 16px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.8125rem;
  text-align: center;
}

header {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 16px;
}

header div {
  min-width: 0;
}

h1 {
  font-size: 1.125rem;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

header p {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: var(--accent-tint);
  color: var(--accent);
  font-weight: 700;
  text-transform: uppercase;
}

#items {
  display: flex;
  gap: 8px;
  padding: 4px 16px 12px;
  overflow: auto;
  scroll-padding-inline: 16px;
  scrollbar-width: none;
}

#items button {
  display: flex;
  flex: none;
  gap: 8px;
  align-items: center;
  max-width: 17rem;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 14px;
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 600;
}

#items small {
  flex: none;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 400;
}

#items [aria-current='true'] {
  background: var(--text);
  color: var(--background);
}

#items [aria-current='true'] small {
  color: var(--surface-strong);
}

#controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  justify-content: space-between;
  padding: 12px 16px;
}

.control-group {
  display: flex;
  gap: 2px;
  align-items: center;
  justify-content: space-between;
  padding: 2px;
  border-radius: 16px;
  background: var(--surface);
}

.icon-button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  touch-action: manipulation;
}

.icon-button[aria-pressed='true'] {
  background: var(--surface-strong);
  color: var(--accent);
}

.icon-button:active,
#items button:active,
#thumbnails button:active {
  opacity: 0.6;
}

.icon-button:disabled,
.icon-button[aria-disabled='true'] {
  opacity: 0.3;
  cursor: default;
}

@media (hover: hover) {
  .icon-button:hover,
  #slide-number:hover {
    background: var(--surface-strong);
  }
}

#counter {
  display: flex;
  align-items: center;
  color: var(--text-muted);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

#slide-number {
  width: 2.5em;
  height: 44px;
  padding: 0 0.3em;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: right;
}

#slide-count {
  min-width: 2.5em;
}

#reply {
  margin: 0 16px;
  min-height: 48px;
}

#disclosure {
  display: flex;
  gap: 6px;
  justify-content: center;
  padding: 10px 16px 12px;
  color: var(--text-muted);
  font-size: 0.75rem;
  line-height: 1rem;
  overflow-wrap: anywhere;
}

#disclosure .icon {
  width: 14px;
  height: 1rem;
}

#answer-status {
  position: absolute;
  inset: 2px 16px auto;
  width: fit-content;
  margin: auto;
  font-size: 0.8125rem;
  font-weight: 600;
  overflow-wrap: anywhere;
  pointer-events: none;
}

#answer-status:not(:empty) {
  padding: 4px 12px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--elevated);
  box-shadow: var(--shadow);
}

[data-status='delivered'] {
  color: var(--success);
}

[data-status='retrying'] {
  color: var(--warning);
}

[data-status='rejected'] {
  color: var(--danger);
}
