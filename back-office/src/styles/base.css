:root {
  --red: #dc2626;
  --red-pressed: #b91c1c;
  --near-black: #1f2937;
  --link: #1e40af;
  --text: #111827;
  --quiet: #6b7280;
  --border: #d1d5db;
  --line: #e5e7eb;
  --faint: #f8fafc;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    16px/1.45 Roboto,
    system-ui,
    sans-serif;
  color: var(--text);
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 18px;
}
h3 {
  font-size: 16px;
}
a {
  color: var(--link);
}
blockquote {
  margin: 4px 0;
  padding-left: 12px;
  border-left: 3px solid var(--red);
}
.progress {
  display: flex;
  flex: 1 1 240px;
  align-items: center;
  gap: 8px;
  color: var(--quiet);
  white-space: nowrap;
}
progress {
  width: 100%;
  accent-color: var(--red);
}
:focus-visible,
.button:focus-within {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.quiet {
  color: var(--quiet);
}
.text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.date {
  white-space: nowrap;
}
.code {
  font-size: 32px;
  font-weight: 700;
  letter-spacing: 2px;
  text-align: center;
}

button,
.button,
input,
select,
textarea {
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
}

button,
.button {
  padding-inline: 16px;
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;
}
button:hover {
  background: var(--faint);
}
button:disabled {
  opacity: 0.6;
  cursor: not-allowed;
}
.main,
button[aria-pressed='true'] {
  border-color: var(--red);
  background: var(--red);
  color: white;
}
.main:hover,
button[aria-pressed='true']:hover {
  background: var(--red-pressed);
}
.button {
  position: relative;
}
.button input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
input[type='search'] {
  flex: 0 1 320px;
  min-width: 0;
}
input[readonly] {
  background: var(--faint);
}
[aria-invalid='true'] {
  border-color: var(--red);
}

form,
.result {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  outline: none;
}
fieldset {
  padding: 4px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
}
legend {
  font-weight: 500;
}
.field {
  display: grid;
  gap: 4px;
  align-content: start;
}
.field > * {
  min-width: 0;
}
.field label {
  font-size: 14px;
  font-weight: 500;
}
.field small:empty {
  display: none;
}
.problem {
  color: var(--red-pressed);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
}
.checkbox input {
  flex: none;
  width: 20px;
  accent-color: var(--red);
}

.notice {
  padding: 12px 16px;
  border-radius: 8px;
  overflow-wrap: anywhere;
}
.notice p {
  margin-bottom: 8px;
}
.notice .quiet {
  color: inherit;
}
.notice .changes {
  margin-block: 4px;
  font-weight: 500;
}
.pill {
  padding: 3px 8px;
  border-radius: 6px;
  font-size: 13px;
  font-weight: 700;
  white-space: nowrap;
}
.info {
  background: #eff6ff;
  color: var(--link);
}
.good {
  background: #dcfce7;
  color: #166534;
}
.waiting {
  background: #fef3c7;
  color: #92400e;
}
.bad {
  background: #fef2f2;
  color: var(--red-pressed);
}

a.button {
  text-decoration: none;
}
