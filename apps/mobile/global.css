@tailwind base;
@tailwind components;
@tailwind utilities;

/* What react-native-web's own Text does. */
@layer base {
  .bare-text {
    position: relative;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
}

body {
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

/* Tailwind's reset would win over `placeholderTextColor`, with a grey too light to read. */
input::placeholder,
textarea::placeholder {
  color: theme('colors.placeholder');
}
