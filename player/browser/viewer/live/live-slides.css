.live-html,
.live-question {
  position: absolute;
  inset: 0;
}

.live-html {
  overflow: hidden;
  background: #000;
}

/* The frame keeps its layout while its page handles `leave`. */
.live-html[hidden] {
  display: block;
  visibility: hidden;
}

.live-html iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  background: #fff;
  color-scheme: light;
}

/* The slide's cover, which the viewer draws underneath, shows until the page has loaded. */
.live-html[aria-busy] {
  background: none;
}

.live-html[aria-busy] iframe {
  opacity: 0;
}

.live-html .failure {
  position: absolute;
  inset: 0;
  padding: 1.5rem;
  background: var(--surface-strong);
}

/* A question is dark in both colour schemes, as in the app's Present mode. */
.live-question {
  --live-text: #ecedf0;
  --live-muted: #a9adb6;
  --live-accent: #a9b2f7;
  --live-on-accent: #11142e;
  --live-danger: #ff8f8f;
  --live-tint: #a9adb61f;
  --live-border: #ffffff1f;

  container-type: size;
  display: flex;
  overflow: hidden auto;
  background: linear-gradient(160deg, #232858, #0e1022);
  color: var(--live-text);
  color-scheme: dark;
  font-size: 1rem;
  font-weight: 500;
  line-height: 1.375;
  text-align: start;
  overflow-wrap: anywhere;
}

.live-question * {
  box-sizing: border-box;
}

.live-question :is(h2, p) {
  margin: 0;
}

.live-layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2rem;
  width: 100%;
  max-width: 35.5rem;
  margin: auto;
  padding: 1.5rem;
}

@container (orientation: landscape) and (min-width: 36rem) {
  .live-layout {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 5cqw;
    max-width: 67.5rem;
    padding-inline: 6cqw;
  }
}

.live-column {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
}

.live-column h2 {
  font-size: clamp(1.75rem, 3.6cqw, 2.5rem);
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.018em;
}

.live-icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.live-instruction {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  color: var(--live-accent);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.live-instruction .live-icon {
  width: 1rem;
  height: 1rem;
}

.live-choices,
.live-ratings {
  display: grid;
  gap: 0.5rem;
}

.live-ratings {
  grid-auto-flow: column;
  grid-auto-columns: 1fr;
}

.live-option {
  position: relative;
  -webkit-tap-highlight-color: transparent;
}

.live-option input {
  position: absolute;
  z-index: 1;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.live-option span,
.live-field {
  display: flex;
  align-items: center;
  border: 1px solid var(--live-border);
  border-radius: 1rem;
  background: var(--live-tint);
  transition:
    background-color 0.18s,
    border-color 0.18s;
}

.live-option span {
  gap: 0.75rem;
  min-height: 3.25rem;
  padding: 1rem;
  font-weight: 600;
}

.live-ratings span {
  justify-content: center;
  padding-inline: 0;
  font-size: 1.375rem;
  font-weight: 700;
}

.live-icon-unchecked {
  color: var(--live-muted);
}

.live-option :checked + span {
  border-color: var(--live-accent);
  background: var(--live-accent);
  color: var(--live-on-accent);
}

.live-option :checked + span .live-icon-unchecked,
.live-option :not(:checked) + span .live-icon-checked {
  display: none;
}

.live-option :focus-visible + span,
.live-next:focus-visible {
  outline: 2px solid var(--live-text);
  outline-offset: 2px;
}

.live-option :active + span,
.live-next:active {
  opacity: 0.65;
}

.live-field:focus-within {
  border-color: var(--live-accent);
  box-shadow: 0 0 0 1px var(--live-accent);
}

.live-field:has([aria-invalid='true']) {
  --live-accent: var(--live-danger);

  border-color: var(--live-danger);
}

.live-field :is(input, textarea) {
  flex: 1;
  min-width: 0;
  padding: 1rem;
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
}

.live-field input:only-of-type {
  font-size: 1.75rem;
  font-weight: 700;
}

.live-field textarea {
  height: 8.25rem;
  resize: none;
}

.live-field ::placeholder {
  color: var(--live-muted);
}

.live-field span {
  padding-inline-end: 1rem;
  color: var(--live-muted);
  font-size: 1.375rem;
  font-weight: 700;
}

.live-caption {
  display: flex;
  justify-content: space-between;
  min-height: 1.125rem;
  color: var(--live-muted);
  font-size: 0.8125rem;
}

.live-error {
  color: var(--live-danger);
}

.live-next {
  display: flex;
  align-self: flex-end;
  align-items: center;
  gap: 0.5rem;
  min-height: 2.75rem;
  padding: 0 1rem;
  border: 0;
  border-radius: 1rem;
  background: none;
  color: var(--live-accent);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

@media (hover: hover) {
  .live-option :not(:checked):hover + span {
    border-color: var(--live-accent);
  }

  .live-next:hover {
    background: var(--live-tint);
  }
}

@media (forced-colors: active) {
  .live-option :checked + span {
    border: 3px solid Highlight;
  }
}

/* Fits three options and Next on a small phone. A longer question scrolls. */
@container (max-width: 36rem) and (max-height: 26rem) {
  .live-layout {
    gap: 0.75rem;
    padding: 1.5rem 1rem 0.5rem;
  }

  .live-column h2 {
    font-size: 1.25rem;
  }

  .live-choices .live-option span {
    min-height: 2.75rem;
    padding-block: 0.5rem;
  }
}
