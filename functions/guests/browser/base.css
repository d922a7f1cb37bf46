/* The colours are those of constants/theme.ts. The typeface is the system's, because Sen alone is over half the page's size limit. */
:root {
  --primary: #1c1c1e;
  --muted: #4b5563;
  --surface: #f4f6f8;
  --border: 1px solid #e2e8f0;
  color-scheme: only light;
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  min-width: 0;
}
body {
  max-width: 960px;
  margin: auto;
  background: #fff;
  color: #0f172a;
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
[hidden],
p:empty:not(#toast),
#orders:empty {
  display: none !important;
}
h1,
h2,
h3,
b,
legend {
  font-weight: 600;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
p,
small,
s {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}
small {
  display: block;
}
s {
  position: relative;
}
.visually-hidden {
  position: absolute;
  clip-path: inset(50%);
}
ul {
  list-style: none;
}
img {
  border-radius: 16px;
  background: var(--surface);
  object-fit: cover;
}
svg {
  flex: none;
  width: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}
dl {
  display: grid;
  grid-template-columns: auto auto;
  gap: 8px 16px;
}
dd {
  text-align: right;
  overflow-wrap: normal;
  min-width: auto;
}
button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button,
summary,
label {
  cursor: pointer;
  touch-action: manipulation;
}
button:active,
a:active,
[aria-busy] {
  opacity: 0.6;
}
[type="text"],
[type="search"] {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border-radius: 24px;
  background: var(--surface);
  appearance: none;
}
[type="checkbox"],
[type="radio"] {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
::placeholder {
  color: #64707f;
}
.chip,
.primary,
.add {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 16px;
  border: var(--border);
  border-radius: 28px;
  background: #fff;
  color: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.primary,
.add[data-count] {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}
.primary {
  min-height: 56px;
  font-size: 1rem;
}
.pill {
  flex: none;
  display: inline-block;
  padding: 4px 10px;
  border-radius: 16px;
  font-size: 0.75rem;
  font-weight: 600;
}
.notice {
  width: 100%;
  padding: 12px 16px;
  border-radius: 16px;
  font-weight: 500;
}
.success,
.call:disabled {
  background: #e9f9ef;
  color: #15803d;
}
.warning {
  background: #fef1e8;
  color: #c2410c;
}
.danger {
  background: #fdecec;
  color: #b91c1c;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 40px 24px;
  text-align: center;
}
.empty svg {
  width: 64px;
  color: #94a3b8;
  stroke-width: 1.2;
}
.error-page {
  padding-top: 25vh;
}
@media (scripting: none) {
  .needs-script,
  .add {
    display: none !important;
  }
}
