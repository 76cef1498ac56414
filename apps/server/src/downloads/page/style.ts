import { Markup } from './markup.ts';

/** The colours are LOOK.md's. Fonts are the reader's own, which the browser picks by each passage's language. */
export const STYLE = new Markup(`
:root { color-scheme: light dark; --ink: #171717; --muted: #6b6b6b; --line: #d9d9d9; --primary: #204079 }
@media screen and (prefers-color-scheme: dark) {
  :root { --ink: #fff; --muted: #a3a3a3; --line: #333; --primary: #8fa9d9; background: #000 }
}
body { max-width: 64rem; margin: 0 auto; padding: 2rem 1rem; color: var(--ink); font: 1rem/1.65 system-ui, sans-serif; overflow-wrap: anywhere }
h1 { margin: 0 0 .25rem; font-size: 1.75rem; line-height: 1.4 }
h2 { margin: 2.25rem 0 .5rem; border-bottom: 2px solid var(--primary); color: var(--primary); font-size: 1.25rem }
h1, h2, h3 { break-after: avoid }
p { margin: .25rem 0; white-space: pre-wrap }
ul, ol { margin: .25rem 0; padding: 0 }
li { margin-inline-start: 1.5rem }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
th, td { text-align: start; vertical-align: top }
thead th { padding: .25rem .75rem; color: var(--muted); font-size: .875rem }
tbody { border-top: 1px solid var(--line); break-inside: avoid }
tbody th { padding: .5rem 0 0; font-size: .875rem }
td { padding: 0 .5rem .5rem }
td:first-child { padding-left: 0 }
td p { padding-inline: .5rem; border-inline-start: 3px solid transparent }
td .original { border-color: var(--primary) }
.mark { display: inline-block }
.time, .mark, .aside { color: var(--muted); font-size: .875rem; font-weight: 400 }
@media screen and (max-width: 40rem) {
  thead { display: none }
  table, tbody, tr, th, td { display: block }
  tbody { padding-bottom: .5rem }
  td { padding: 0 }
  td p { margin-block: .5rem }
}
@page { margin: 16mm }
@media print { html { font-size: 10pt } body { max-width: none; padding: 0 } }
`);
