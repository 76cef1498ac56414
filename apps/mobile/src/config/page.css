html,
body,
#root {
  height: 100%;
}

/* As on a phone, the person's text size enlarges text only: spacing is in rem, and `useFontScale` reads the body. */
html {
  --text-size: medium;
  font-size: 16px;
}

input,
textarea {
  font-size: var(--text-size) !important;
  line-height: 1.5 !important;
}

body {
  font-size: var(--text-size);
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* What a link's page shows until the app has started. */
.opening {
  margin: auto;
  padding: 1rem;
  font-family: system-ui, sans-serif;
  line-height: 1.5;
  text-align: center;
  overflow-wrap: anywhere;
}

/* What index.html shows when the app can't start. */
.plain {
  box-sizing: border-box;
  max-width: 30rem;
  max-height: 100vh;
  margin: auto;
  padding: 1.5rem;
  overflow-y: auto;
  font-family: system-ui, sans-serif;
  line-height: 1.5;
  word-wrap: break-word;
}

.plain h1,
.plain h2 {
  margin: 0;
  font-size: 1.75em;
  font-weight: bold;
}

.plain p {
  margin: 1em 0 0;
}

.plain a {
  text-decoration: underline;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 1px;
}

/* Screens and panes take the focus only to give Tab a place to start from. */
main:focus-visible,
section:focus-visible {
  outline: none;
}

/* A list's frame would clip a ring outside it. */
div:not([role]):focus-visible {
  outline-offset: -2px;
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
