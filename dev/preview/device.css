/* The design uses Inter. Where it is installed, it takes Roboto's place in the system font stack. */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter'), local('Inter Regular'), local('Roboto');
}

@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: local('Inter Medium'), local('Roboto Medium');
}

@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter Semi Bold'), local('Inter SemiBold'), local('Roboto Bold');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('Inter Bold'), local('Roboto Bold');
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: var(--safe-area-insets) !important;
}

:root {
  --safe-area-insets: 24px 0 20px;
}

@media (max-width: 599px) {
  :root {
    --safe-area-insets: 47px 0 34px;
  }
}

@media (max-height: 599px) and (orientation: landscape) {
  :root {
    --safe-area-insets: 0 47px 21px;
  }
}

.lock-prompt {
  color-scheme: light dark;
  width: 240px;
  padding: 20px 16px 16px;
  border: 0;
  border-radius: 24px;
  font:
    14px/20px Inter,
    system-ui,
    sans-serif;
  text-align: center;
}

.lock-prompt::backdrop {
  background: rgb(0 0 0 / 40%);
}

.lock-prompt form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px 8px;
}

.lock-prompt h2,
.lock-prompt p {
  grid-column: span 2;
  margin: 0;
}

.lock-prompt h2 {
  font-size: 17px;
}

.lock-prompt button {
  height: 44px;
  margin-top: 12px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.lock-prompt button[value='approve'] {
  background: #4350b8;
  color: #ffffff;
}

/* A swipe on an HTML5 slide would otherwise be the browser's gesture for Back. */
html,
body {
  overscroll-behavior: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/*
 * A screen behind another keeps its layout, as it does on a phone. With no layout, FlashList
 * measures each item as 0 points high and mounts them all.
 */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
