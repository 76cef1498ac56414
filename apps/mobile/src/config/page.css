html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 1px;
}

input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}

/* Break lines between phrases, not in the middle of a word. */
:lang(ja) {
  word-break: auto-phrase;
  line-break: strict;
}

:lang(ko) {
  word-break: keep-all;
}

@media (prefers-reduced-motion: no-preference) {
  .rise {
    animation: rise 220ms ease-out;
  }
}

@keyframes rise {
  from {
    transform: translateY(48px);
  }
}
