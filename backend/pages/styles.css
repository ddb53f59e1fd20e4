@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/Pretendard-Regular.subset.woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url('/fonts/Pretendard-Bold.subset.woff2');
}

/* The colors are those of mobile/theme/index.js. */
:root {
  --primary: #00c7be;
  --primary-light: #b2fefa;
  --primary-tint: #e6f2f1;
  --primary-text: #0f736c;
  --on-primary: #063b37;
  --background: #f4f6f7;
  --surface: #fff;
  --text: #1f2a37;
  --text-secondary: #5f6b76;
  --icon-muted: #8a949e;
  --danger: #c62828;
  --warning: #8a5300;
  --warning-tint: #fff3dc;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 Pretendard,
    system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
a {
  color: var(--primary-text);
  font-weight: 600;
}
h1 {
  margin: 2px 0 6px;
  font-size: clamp(1.5rem, 6vw, 2rem);
  line-height: 1.25;
}
h2 {
  margin-bottom: 10px;
  font-size: 1.125rem;
}
ul {
  display: grid;
  gap: 10px;
  padding-left: 20px;
}
li::marker {
  color: var(--primary);
}
header {
  padding-bottom: 16px;
  background: linear-gradient(var(--primary), var(--primary-light));
  color: var(--on-primary);
}
.row,
main,
footer {
  max-width: 680px;
  margin: auto;
  padding: 16px;
}
.row,
.wordmark {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}
.wordmark {
  gap: 8px;
  color: var(--surface);
  font-size: 1.5rem;
  font-weight: 700;
}
.wordmark img {
  width: 28px;
}
.language {
  padding: 10px 18px;
  border-radius: 999px;
  background: rgb(255 255 255 / 40%);
  color: inherit;
  text-decoration: none;
}
.illustration {
  flex: none;
  width: clamp(64px, 18vw, 96px);
}
main {
  display: grid;
  gap: 12px;
}
.card {
  padding: 20px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 2px 6px rgb(0 0 0 / 6%);
}
.tag {
  justify-self: start;
  padding: 4px 10px;
  border-radius: 6px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font-size: 0.8125rem;
  font-weight: 600;
}
.warning {
  padding: 14px 20px;
  border-radius: 12px;
  background: var(--warning-tint);
  color: var(--warning);
}
label {
  font-size: 0.9375rem;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 52px;
  margin-top: 8px;
  padding: 0 14px;
  font: inherit;
}
input {
  border: 1px solid var(--icon-muted);
  border-radius: 12px;
  outline-color: var(--primary-text);
}
#hint {
  margin: 6px 0 10px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}
input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
input[aria-invalid] + #hint {
  color: var(--danger);
}
button {
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button.danger {
  background: var(--danger);
  color: var(--surface);
}
button.secondary {
  background: var(--primary-tint);
}
footer {
  padding-bottom: 40px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 12px 8px;
}
