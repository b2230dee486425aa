/** A screen reader activates a button with only `click`, and moves a slider with only `input`. */
const INPUT_EVENT_TYPES = ['pointerdown', 'keydown', 'wheel', 'click', 'input'];

/** Tells the host of real input, so that it can tell a person's answer from a script's default. */
export function reportInput(): void {
  const host = window.parent;

  function handleEvent({ isTrusted, type, target }: Event): void {
    // A script's `click()` on one of these dispatches a trusted `input` event.
    const isToggle = target instanceof HTMLInputElement && /checkbox|radio/.test(target.type);
    if (isTrusted && !(type === 'input' && isToggle)) host.postMessage({ isInput: true }, '*');
  }

  for (const type of INPUT_EVENT_TYPES) {
    window.addEventListener(type, handleEvent, { capture: true, passive: true });
  }
}
