@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/ibm-plex-sans-400.woff2') format('woff2');
}

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 700;
  font-display: swap;
  src: url('/fonts/ibm-plex-sans-700.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background-start: #cdefe1;
  --background-end: #f1f7f4;
  --glow-top: rgb(24 184 146 / 22%);
  --glow-left: rgb(90 160 255 / 18%);
  --card: rgb(255 255 255 / 66%);
  --card-border: rgb(255 255 255 / 95%);
  --surface: #ffffff;
  --text: #10302a;
  --text-secondary: #425e56;
  --accent: #066a51;
  --danger: #b3261e;
  --on-accent: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background-start: #11271f;
    --background-end: #09110f;
    --glow-left: rgb(90 130 255 / 12%);
    --card: rgb(255 255 255 / 6%);
    --card-border: rgb(255 255 255 / 10%);
    --surface: #18241f;
    --text: #eaf3ef;
    --text-secondary: #b0c3bb;
    --accent: #52deb0;
    --danger: #ffa69e;
    --on-accent: #05241b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background:
    radial-gradient(420px at 100% 0, var(--glow-top), transparent),
    radial-gradient(360px at 0 460px, var(--glow-left), transparent),
    linear-gradient(var(--background-start), var(--background-end) 640px);
  background-color: var(--background-end);
}

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 42rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 24px 14px 8px;
  color: var(--text);
  font:
    1rem/1.5 'IBM Plex Sans',
    system-ui,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.3125rem;
  font-weight: 700;
}

header img {
  border-radius: 12px;
}

main {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 12px;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}

h1 + p {
  margin-bottom: 4px;
  color: var(--text-secondary);
}

h2 {
  font-size: 1.0625rem;
}

ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

section,
form {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--card-border);
  border-radius: 18px;
  background: var(--card);
}

.summary {
  border: 0;
  background: linear-gradient(135deg, #0a7359, #06443c);
  color: #ffffff;
}

label {
  font-size: 0.875rem;
  font-weight: 700;
}

input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--text-secondary);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.button {
  min-height: 52px;
  margin-top: 4px;
  padding: 14px 16px;
  border: 0;
  border-radius: 18px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.danger {
  background: var(--danger);
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  font-size: 0.875rem;
}

footer a {
  padding: 14px 12px;
}
