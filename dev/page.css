html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  /* Fractional glyph advances, as on a phone. */
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
}

/* Shown while a scenario is seeded, before the app mounts. */
#root:not(:has(> *)) {
  align-items: center;
  justify-content: center;
  color: #8c88a8;
  font: 16px sans-serif;
}

#root:empty::before {
  content: "Loading…";
}

/*
 * A desktop browser's env(safe-area-inset-*) values are 0 and cannot be set, so these rules give a phone's
 * insets to the element that measures them.
 */
body > div[style*="safe-area-inset-top"] {
  padding: 47px 0 34px !important;

  @media (width < 360px) {
    padding: 20px 0 0 !important;
  }

  @media (width >= 700px) {
    padding: 24px 0 20px !important;
  }
}

/* A phone keeps the layout of a covered screen, where React Navigation's `display: none` discards it. */
[aria-hidden="true"][style*="display: none"],
[style*="z-index: -1"] > [aria-hidden="true"] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

button,
input {
  text-rendering: inherit;
}

/* Resembles the compact picker of iOS. */
.date-time-picker {
  color-scheme: light dark;
  position: relative;
  display: flex;
  align-items: center;
  color: canvastext;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#eceaf7, #2c2652);
  font:
    16px Inter_600SemiBold,
    sans-serif;
}

/* The input formats its value in the browser's locale, not the app's, so it is only the touch target. */
.date-time-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
