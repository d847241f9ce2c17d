/* The look of LOOK.md, for the pages that the server renders. */
@import 'eczar/600.css';
@import 'mukta/400.css';
@import 'mukta/600.css';

:root {
  color-scheme: light dark;
  --ground: light-dark(#fbf7ef, #12142a);
  --surface: light-dark(#ffffff, #1c1f3b);
  --sunken: light-dark(#f1eadb, #262a4a);
  --line: light-dark(#e0d7c4, #33385c);
  --outline: light-dark(#857e72, #8388b0);
  --ink: light-dark(#1d1e33, #f4efe4);
  --ink-soft: light-dark(#5a5866, #b4b3c6);
  --accent: light-dark(#2b3587, #aeb8ff);
  --on-accent: light-dark(#fffdf7, #141847);
  --accent-soft: light-dark(#e6e7f6, #292f63);
  --cloth: light-dark(#232c73, #232a66);
  --on-cloth: light-dark(#fbf7ef, #f4efe4);
  --turmeric: light-dark(#b97d0a, #f0b94a);
  --marigold: #f0b94a;
  --good: light-dark(#1f6b45, #7fd6a5);
  --good-soft: light-dark(#e1f0e4, #173a31);
  --warn: light-dark(#7a4e00, #f3c873);
  --warn-soft: light-dark(#fbebc8, #3d3320);
  --danger: light-dark(#a82a22, #ff9f94);
  --danger-soft: light-dark(#fae4df, #46222d);
  --hairline: 1px solid var(--line);
  --side: max(1rem, 50% - 37rem);
}

/* Type */

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--ground);
  color: var(--ink);
  font:
    1.0625rem/1.53 Mukta,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
.brand,
.sum,
.sums dd,
.tiles strong,
.chart strong {
  font-family: Eczar, serif;
  font-weight: 600;
}
h1 {
  font-size: 1.875rem;
  line-height: 1.4;
}
h2,
.brand,
.sum,
.sums dd,
.chart strong {
  font-size: 1.4375rem;
}
strong,
label,
legend,
summary,
th {
  font-weight: 600;
}
small {
  display: block;
}
small,
dt,
th,
.legend {
  color: var(--ink-soft);
  font-size: 0.9375rem;
}
a {
  color: var(--accent);
  text-underline-offset: 0.2em;
  text-decoration-thickness: 1px;
}
a:hover {
  text-decoration-thickness: 2px;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
blockquote {
  margin-block: 0.25rem;
  padding: 0.5rem 0.75rem;
  border-radius: 6px;
  background: var(--sunken);
}
pre {
  font-size: 0.8125rem;
}
pre,
.written {
  white-space: pre-wrap;
}
.lead,
.empty {
  color: var(--ink-soft);
}
.lead {
  margin-bottom: 1.5rem;
}
.clamped {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
}

/* Frame */

.masthead {
  --accent: var(--on-cloth);
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 0 2rem;
  padding: 1rem var(--side) 1.5rem;
  background: var(--cloth) url('border-strip.svg') repeat-x left bottom 0.375rem;
  color: var(--on-cloth);
}
.masthead a {
  text-decoration: none;
}
.brand {
  justify-self: start;
  padding: 0.375rem 0 0.375rem 3rem;
  background: url('mark.svg') no-repeat left / 2.5rem;
}
.brand span {
  margin-left: 0.5rem;
  font:
    1.0625rem Mukta,
    sans-serif;
}
.masthead nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.5rem;
}
.masthead nav a {
  padding-block: 0.75rem 0.5rem;
  border-bottom: 2px solid transparent;
}
.masthead nav a:is(:hover, :not([aria-current='false'])) {
  border-color: var(--marigold);
}
.masthead form {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 0.5rem;
}
.masthead input {
  width: 20rem;
  text-overflow: ellipsis;
  flex: auto;
}
.masthead button {
  flex: none;
  border: 1px solid;
  background: none;
  color: inherit;
}
.sign-out button {
  padding-inline: 0.5rem 0;
  border: 0;
  text-decoration: underline 1px;
}
main {
  padding: 2rem var(--side) 3rem;
}
main.narrow {
  --side: max(1rem, 50% - 22rem);
}
main.narrow p {
  margin-block: 0.75rem;
}
main.slim {
  --side: max(1rem, 50% - 13rem);
}
section {
  margin-top: 2rem;
}
section > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 1rem;
  margin-bottom: 0.5rem;
  padding-bottom: 0.25rem;
  border-bottom: var(--hairline);
}
.with-aside {
  display: grid;
  gap: 1.5rem 3rem;
  align-items: start;
}
.with-aside section:is(:first-child, .panel) {
  margin-top: 0;
}
.panel {
  padding: 0.25rem 1rem;
  border: var(--hairline);
  border-radius: 10px;
  background: var(--surface);
}
.panel h2 {
  margin-top: 0.75rem;
  font-size: 1.125rem;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
  gap: 1.5rem 2.5rem;
  margin-block: 1rem;
  scroll-margin-top: 5rem;
}
.lines {
  display: grid;
  justify-items: start;
}

/* Tags, notices and choices */

.tag,
.notice {
  border-radius: 6px;
  background: var(--tone-soft, var(--sunken));
  color: var(--tone, var(--ink));
}
.tag {
  display: inline-block;
  padding: 0.125rem 0.5rem;
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
}
.lead .tag {
  margin-right: 0.25rem;
}
.notice {
  margin-bottom: 1.5rem;
  padding: 0.75rem 1rem;
}
.accent {
  --tone: var(--accent);
  --tone-soft: var(--accent-soft);
}
.good {
  --tone: var(--good);
  --tone-soft: var(--good-soft);
}
.warn {
  --tone: var(--warn);
  --tone-soft: var(--warn-soft);
}
.danger {
  --tone: var(--danger);
  --tone-soft: var(--danger-soft);
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-block: 0.5rem;
}
.choices a {
  padding: 0.625rem 1rem;
  border: 1px solid var(--outline);
  border-radius: 6px;
  background: var(--surface);
  font-weight: 600;
  text-decoration: none;
}
.choices a:is(:hover, [aria-current='true']) {
  border-color: var(--accent);
  background: var(--accent-soft);
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 0.75rem;
}
.tiles a {
  display: grid;
  align-content: space-between;
  padding: 0.75rem 1rem 0.5rem;
  border: var(--hairline);
  border-radius: 10px;
  color: var(--ink-soft);
  text-decoration: none;
}
.tiles strong {
  font-size: 1.875rem;
}
.tiles .waiting {
  border-color: transparent;
  background: var(--warn-soft);
  color: var(--warn);
}
.tiles a:hover {
  border-color: currentcolor;
}

/* Facts and tables */

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(14rem, 45%), 1fr));
  gap: 1rem 1.5rem;
}
section .facts {
  margin-top: 0.75rem;
}
.sums .facts {
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
}
table {
  width: 100%;
  border-collapse: collapse;
}
tr {
  border-bottom: var(--hairline);
}
th,
td {
  padding: 0.625rem 1.5rem 0.625rem 0;
  text-align: left;
  vertical-align: baseline;
}
th {
  padding-block: 0.25rem;
  white-space: nowrap;
}
:is(th, td):last-child {
  padding-right: 0;
}
.figure {
  text-align: right;
  white-space: nowrap;
}

/* Forms */

main form,
fieldset {
  display: grid;
  gap: 0.75rem;
}
main form {
  padding-bottom: 1rem;
}
form.panel {
  padding: 1.5rem;
}
fieldset {
  min-width: 0;
  padding: 0.5rem 0 0;
  border: 0;
}
legend {
  padding: 0;
  color: var(--ink-soft);
  font-size: 0.9375rem;
}
label {
  display: block;
  font-size: 0.875rem;
}
.pair {
  display: grid;
  grid-template-columns: 4fr 3fr;
  gap: 0.75rem;
}
input,
textarea,
button {
  min-height: 3rem;
  border-radius: 6px;
  font: inherit;
}
input,
textarea {
  display: block;
  width: 100%;
  min-width: 0;
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--outline);
  background: var(--surface);
  color: var(--ink);
}
textarea {
  resize: vertical;
}
::placeholder {
  color: var(--ink-soft);
}
[aria-invalid='true'] {
  border: 2px solid var(--danger);
}
.problem {
  margin-top: 0.25rem;
  color: var(--danger);
}
button {
  padding: 0.5rem 1rem;
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}
button,
summary {
  cursor: pointer;
}
button:is(:hover, :active) {
  opacity: 0.9;
}
summary {
  color: var(--accent);
}
.action:not(:first-child) {
  border-top: var(--hairline);
}
small + .action {
  margin-top: 0.75rem;
}
.action summary {
  padding-block: 0.75rem;
}
.destructive :is(summary, button) {
  --accent: var(--danger);
}

/* A job's story */

.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.photos img {
  display: block;
  width: 9rem;
  height: 9rem;
  margin-block: 0.5rem;
  border-radius: 10px;
  object-fit: cover;
}
.portrait img {
  width: 6rem;
  height: 6rem;
  margin-block: 0 1rem;
  border-radius: 50%;
}
.timeline {
  padding: 0.5rem 0 0 0.375rem;
  list-style: none;
}
.timeline li {
  position: relative;
  padding: 0 0 0.75rem 1.25rem;
  border-left: var(--hairline);
}
.timeline li::before {
  content: '';
  position: absolute;
  inset: 0.5rem auto auto -5px;
  width: 9px;
  height: 9px;
  rotate: 45deg;
  background: var(--turmeric);
}
.message {
  width: fit-content;
  max-width: 85%;
  margin-top: 0.5rem;
  padding: 0.5rem 0.75rem;
  border-radius: 10px;
  background: var(--sunken);
}
.message.helper {
  margin-left: auto;
  background: var(--accent-soft);
}

/* Charts */

.chart figcaption {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}
.chart svg {
  display: block;
}
.chart text {
  fill: var(--ink-soft);
  font-size: 14px;
}
.chart path {
  stroke: var(--series, var(--line));
}
.series-0 {
  --series: light-dark(#2b3587, #6873cf);
}
.series-1 {
  --series: light-dark(#d9991a, #f0b94a);
}
.legend {
  display: flex;
  gap: 1rem;
  padding: 0;
  list-style: none;
}
.legend li::before {
  content: '';
  display: inline-block;
  width: 0.625rem;
  height: 0.625rem;
  margin-right: 0.375rem;
  background: var(--series);
}

@media (width >= 64rem) {
  .with-aside {
    grid-template-columns: minmax(0, 1fr) 23rem;
  }
  .with-aside > a {
    display: none;
  }
  .queue th:first-child {
    width: 30%;
  }
}

@media (width < 45rem) {
  .masthead {
    column-gap: 0;
  }
  .masthead :is([role='search'], nav) {
    grid-column: 1 / -1;
    order: 1;
  }
  .masthead input {
    width: 0;
  }
  .masthead nav {
    justify-content: space-between;
    column-gap: 0.5rem;
    font-size: 0.9375rem;
  }
  .brand span,
  .sign-out span,
  thead {
    display: none;
  }
  tr {
    display: block;
    padding-block: 0.625rem;
  }
  td,
  td.figure {
    display: grid;
    grid-template-columns: 5.5rem 1fr;
    justify-items: start;
    align-items: baseline;
    padding: 0.125rem 0;
    text-align: left;
    white-space: normal;
  }
  td:empty {
    display: none;
  }
  td::before {
    content: attr(data-heading);
    color: var(--ink-soft);
    font-size: 0.9375rem;
  }
}
