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
    0.9375rem/1.45 Roboto,
    system-ui,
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
