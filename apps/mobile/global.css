@tailwind base;
@tailwind components;
@tailwind utilities;

/* What makes the plain elements of components/ui behave as a phone's views do. */
@layer base {
  * {
    box-sizing: border-box;
    border: 0 solid;
  }

  button,
  input,
  textarea {
    margin: 0;
    padding: 0;
    background: none;
    color: inherit;
    font: inherit;
  }

  button:enabled {
    cursor: pointer;
  }

  .view {
    position: relative;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
  }

  .icon {
    position: relative;
    flex: none;
    width: 1em;
    height: 1em;
    font: 1em / 1 Ionicons;
    text-align: center;
    user-select: none;
  }

  .bare-text {
    position: relative;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
}

/* Clipping is all that is meant, and spares the browser a scroll area for each card and avatar. */
.view.overflow-hidden {
  overflow: clip;
}

body {
  margin: 0;
  font: 1rem / 1.5 theme('fontFamily.sans');
  text-size-adjust: 100%;
  background-color: theme('colors.canvas');
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

/* Two rings, so that keyboard focus shows on teal and on white alike. */
:focus-visible {
  outline: 2px solid theme('colors.ink');
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px theme('colors.white') !important;
}

input:focus-visible,
textarea:focus-visible {
  outline-color: theme('colors.brand');
}

/* A switch's input lies over its drawing, so the ring goes around it. */
input[role='switch']:focus-visible {
  border-radius: 9999px;
  outline-offset: 4px;
  box-shadow: none !important;
}
