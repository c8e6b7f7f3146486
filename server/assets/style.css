@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/inter.woff2');
}
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  color-scheme: light dark;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.5 Inter,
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
  font-size: 1.875rem;
  font-weight: 600;
  line-height: 1.2;
  letter-spacing: -0.025em;
}
label {
  font-size: 0.875rem;
  font-weight: 500;
}
.help,
.error {
  font-size: 0.875rem;
  color: var(--muted-foreground);
}
.help:empty {
  display: none;
}
.error {
  color: var(--destructive);
}
input,
button,
a {
  width: 100%;
  min-height: 3rem;
  padding: 0.6875rem 0.75rem;
  border: 1px solid var(--border);
  border-radius: 0.5rem;
  background: none;
  color: inherit;
  font: inherit;
}
input {
  border-color: var(--input);
}
input[aria-invalid='true'] {
  border-color: var(--destructive);
}
button,
a {
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
button {
  margin-top: 0.5rem;
  border-color: var(--primary);
  background: var(--primary);
  color: var(--primary-foreground);
}
button:active,
a:active {
  opacity: 0.7;
}
