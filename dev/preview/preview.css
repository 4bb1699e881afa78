/* Corrections for the browser only. */

body {
  overflow: hidden;
}

[tabindex="-1"]:focus,
input:focus,
textarea:focus {
  outline: none;
}

textarea {
  resize: none;
}

/* React Native Web's base style positions every view relatively, which overrides these two. */
.switch__thumb,
.dialog__portal {
  position: absolute !important;
}

/* HeroUI Native parses this color in JavaScript, and cannot parse color-mix(). */
:root,
.light,
.dark {
  --color-default-hover: var(--surface-tertiary);
}

/* After a keyframe entrance, Reanimated's web build fixes the dialog's wrapper in size and position. */
.dialog__portal :has(.dialog__content) {
  position: relative !important;
  inset: auto !important;
  width: auto !important;
  height: auto !important;
}

textarea {
  resize: none;
}

/* A browser gives an input an intrinsic minimum width, which overflows a narrow sheet. */
input {
  min-width: 0;
}

/* With `hidden`, scrolling a control into view while a sheet resizes lifts the whole sheet. */
[data-vaul-detached-wrapper] {
  overflow: clip !important;
}

/* On a phone, the toasts' full-screen container is layout-only and receives no touches. */
.pointer-events-box-none:has(> .flex-1) {
  pointer-events: none !important;
}

.pointer-events-box-none > .flex-1 > * {
  pointer-events: auto;
}
