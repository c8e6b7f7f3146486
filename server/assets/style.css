@font-face {
  font-family: Archivo;
  font-weight: 100 900;
  font-display: swap;
  src: url('/archivo.woff2');
}
@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 500;
  font-display: swap;
  src: url('/plex-mono.woff2');
}
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  color-scheme: dark;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 Archivo,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  max-width: 28rem;
  margin: auto;
  padding: 2rem 1.25rem;
}
main,
form {
  display: grid;
  gap: 1rem;
}
form div {
  display: grid;
  gap: 0.375rem;
}
h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.025em;
}
.overline {
  margin-bottom: 0.25rem;
  color: var(--ink-faint);
  font:
    500 0.75rem/1.5 'IBM Plex Mono',
    monospace;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
label {
  font-size: 0.875rem;
  font-weight: 500;
}
.help,
.error {
  font-size: 0.875rem;
  color: var(--ink-faint);
}
.help:empty {
  display: none;
}
.error {
  color: var(--danger);
}
input,
button,
a {
  width: 100%;
  min-height: 3rem;
  padding: 0.6875rem 0.75rem;
  border: 1px solid var(--line);
  border-radius: 0.75rem;
  background: var(--panel);
  color: inherit;
  font: inherit;
}
input {
  border-color: var(--edge);
}
input[aria-invalid='true'] {
  border-color: var(--danger);
}
button,
a {
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
button {
  margin-top: 0.5rem;
  border-color: var(--lime);
  background: var(--lime);
  color: var(--on-lime);
}
:focus-visible {
  outline: 2px solid var(--lime);
  outline-offset: 2px;
}
button:active,
a:active {
  opacity: 0.7;
}
