:root {
  color-scheme: light dark;
  --primary: #075cab;
  --on-primary: #fff;
  --primary-container: #e7f0fa;
  --background: #f7f8fa;
  --surface: #fff;
  --surface-variant: #eef0f3;
  --border: #e3e6eb;
  --text: #212121;
  --text-secondary: #5f6368;
  --success: #1e7b3c;
  --success-container: #e6f4ea;
  --warning: #8a5300;
  --warning-container: #fff4dc;
  --error: #c62828;
  --error-container: #fdecea;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #8ec2f5;
    --on-primary: #062a4d;
    --primary-container: #16304b;
    --background: #111418;
    --surface: #1b1f25;
    --surface-variant: #272c34;
    --border: #2d333b;
    --text: #e8eaed;
    --text-secondary: #a9b0b8;
    --success: #7fd49a;
    --success-container: #14301e;
    --warning: #f5c65b;
    --warning-container: #3a2c0d;
    --error: #f2a09a;
    --error-container: #3d1a18;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 -apple-system,
    Roboto,
    'Segoe UI',
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding-bottom: 56px;
  background:
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='48' height='48'%3E%3Cpath d='M24 3 45 24 24 45 3 24zM24 16l8 8-8 8-8-8z' fill='none' stroke='%23fff' stroke-opacity='.07' stroke-width='1.5'/%3E%3C/svg%3E"),
    linear-gradient(135deg, #075cab, #003a70);
  color: #fff;
}
.container {
  width: 100%;
  max-width: 600px;
  margin: 0 auto;
  padding: 16px;
}
.brand {
  font-size: 1.25rem;
  line-height: 1.2;
  font-weight: 700;
}
.tagline {
  font-size: 0.8125rem;
}
main.container {
  flex: 1;
  margin-top: -72px;
}
main,
.card,
form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  overflow: hidden;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
svg {
  flex: none;
}
h1 {
  font-size: 1.375rem;
  line-height: 1.27;
}
h2 {
  font-size: 1rem;
  font-weight: 600;
}
ul {
  padding-left: 20px;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.notice {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--primary-container);
  font-size: 0.8125rem;
}
main .success {
  background: var(--success-container);
  color: var(--success);
}
main .warning {
  background: var(--warning-container);
  color: var(--warning);
}
main .error {
  background: var(--error-container);
  color: var(--error);
}
label {
  font-weight: 500;
}
label.row {
  min-height: 44px;
}
input[type='checkbox'] {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}
input:not([type='checkbox']),
.button {
  width: 100%;
  min-height: 48px;
  padding: 12px 14px;
  border: 1px solid var(--text-secondary);
  border-radius: 12px;
  background: none;
  font: inherit;
  font-size: 1rem;
}
.button {
  display: block;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.button.tonal {
  background: var(--primary-container);
  color: var(--primary);
}
.button.danger {
  background: var(--error);
  color: var(--surface);
}
strong {
  font-weight: 600;
}
hgroup {
  display: grid;
  gap: 4px;
}
.card.centered {
  align-items: center;
  padding: 24px 16px;
  text-align: center;
}
.overline {
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 600;
}
.subtitle {
  color: var(--text-secondary);
  font-weight: 400;
}
.amount {
  display: block;
  color: var(--primary);
  font-size: 1.5rem;
  line-height: 1.2;
  font-weight: 700;
}
.text {
  white-space: pre-line;
}
.cover {
  width: calc(100% + 32px);
  margin: -16px -16px 4px;
  aspect-ratio: 3/2;
  object-fit: cover;
  background: var(--surface-variant);
}
.byline {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.avatar,
.icon {
  flex: none;
  width: 2.5em;
  height: 2.5em;
  font-size: 16px;
  background: var(--primary-container);
  color: var(--primary);
}
.avatar {
  display: grid;
  place-items: center;
  border-radius: 24%;
  font-weight: 700;
}
.round,
.icon {
  border-radius: 50%;
}
.icon {
  padding: 0.6em;
  fill: currentColor;
}
.centered .avatar,
.centered .icon {
  font-size: 34px;
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0;
  list-style: none;
}
.tags li {
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--surface-variant);
  font-size: 0.8125rem;
  font-weight: 500;
}
.grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
}
.grid a {
  color: inherit;
  font-weight: 400;
  line-height: 1.3;
}
.grid img {
  display: block;
  width: 100%;
  margin-bottom: 8px;
  aspect-ratio: 4/3;
  object-fit: cover;
  border-radius: 12px;
  background: var(--primary-container);
}
.grid img[src$='.svg'] {
  padding: 20%;
  object-fit: contain;
}
.grid strong {
  display: block;
  margin-top: 2px;
  color: var(--primary);
}
.code {
  padding: 10px 24px;
  border: 1.5px dashed;
  border-radius: 12px;
  background: var(--warning-container);
  color: var(--warning);
  font-size: 1.375rem;
  letter-spacing: 0.16em;
  user-select: all;
}
progress {
  display: block;
  width: 100%;
  height: 8px;
  margin: 10px 0 4px;
  border: 0;
  border-radius: 4px;
  overflow: hidden;
  background: var(--surface-variant);
}
::-webkit-progress-bar {
  background: none;
}
::-webkit-progress-value {
  background: var(--primary);
}
::-moz-progress-bar {
  background: var(--primary);
}
footer {
  position: sticky;
  bottom: 0;
  border-top: 1px solid var(--border);
  background: var(--surface);
}
footer .container {
  padding: 12px 16px;
}
.downloads {
  margin-bottom: -12px;
  text-align: center;
}
.downloads a {
  display: inline-block;
  padding: 13px 10px;
}
