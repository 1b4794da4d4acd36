.office {
  display: flex;
  min-height: 100vh;
}

.menu {
  position: sticky;
  top: 0;
  display: flex;
  flex: 0 0 240px;
  flex-direction: column;
  gap: 2px;
  height: 100vh;
  padding: 16px 12px;
  overflow-y: auto;
  background: var(--red);
  color: white;
}

.brand {
  padding: 8px 12px 24px;
  font-size: 20px;
  font-weight: 700;
  overflow-wrap: anywhere;
}
.brand small {
  display: block;
  font-size: 14px;
  font-weight: 400;
}

.menu a,
.menu button {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: inherit;
  font-weight: 500;
  text-decoration: none;
}

.menu button {
  margin-top: auto;
}
.menu a:hover,
.menu button:hover {
  background: var(--red-pressed);
}
.menu a.active {
  background: white;
  color: var(--red-pressed);
}
.menu :focus-visible {
  outline-color: white;
}
.menu .waiting {
  margin-left: auto;
  padding: 0 8px;
  border-radius: 12px;
  font-size: 14px;
}

.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  padding: 24px 32px;
}
/* A confirmation stays in view, since its button may be far down a list. */
.page > .notice.good {
  position: sticky;
  top: 8px;
  z-index: 1;
  box-shadow: 0 1px 4px rgb(17 24 39 / 20%);
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
  overflow-wrap: anywhere;
}
.actions,
.tools,
.filter {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.actions {
  justify-content: flex-end;
}
.filter {
  gap: 4px;
}
.more {
  align-self: center;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  gap: 16px;
  overflow-wrap: anywhere;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: white;
}
.card.narrow {
  max-width: 640px;
}
.card.empty {
  color: var(--quiet);
  text-align: center;
}
.card.table {
  padding: 0;
  overflow: auto;
}
.card .table {
  max-height: 420px;
}

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 16px;
  text-align: left;
}
th {
  background: var(--faint);
  color: var(--quiet);
  font-size: 14px;
  font-weight: 500;
}
td {
  border-top: 1px solid var(--line);
}
td.buttons {
  width: 0;
  padding-block: 4px;
  text-align: right;
  white-space: nowrap;
}
td.buttons > :is(button, a) {
  margin-right: 8px;
}
.changes {
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}

.counts {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
.counts > * {
  flex: 1 1 150px;
  padding: 20px;
  border-radius: 12px;
  background: var(--red);
  color: white;
  text-decoration: none;
}
.counts > :nth-child(even) {
  background: var(--near-black);
}
.counts > .none {
  background: white;
  color: var(--text);
  box-shadow: inset 0 0 0 1px var(--border);
}
.counts b {
  display: block;
  font-size: 32px;
}

dialog {
  width: min(480px, 100% - 32px);
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 12px;
  color: var(--text);
  text-align: left;
  white-space: normal;
}

dialog[open] {
  display: grid;
  gap: 16px;
}
dialog.wide {
  width: min(820px, 100% - 32px);
}
dialog::backdrop {
  background: rgb(17 24 39 / 60%);
}
dialog.opaque::backdrop {
  background: #dc2626;
}

.sign-in {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
  background: var(--red);
}
.sign-in .card {
  gap: 16px;
  width: min(420px, 100%);
  padding: 32px;
  border-radius: 16px;
}
