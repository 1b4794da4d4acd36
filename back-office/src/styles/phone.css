/* A volunteer at a show: the menu folds away, and each row of a table becomes a short list. */
.menu .toggle {
  display: none;
}

@media (max-width: 800px) {
  .office {
    flex-direction: column;
  }
  .menu {
    position: static;
    display: grid;
    flex: none;
    grid-template-columns: 1fr auto;
    height: auto;
    padding: 4px;
  }
  .brand {
    padding: 4px 12px;
    font-size: 18px;
  }
  .menu .toggle {
    display: flex;
    gap: 8px;
    margin: auto 0;
  }
  .menu > :not(.brand, .toggle) {
    grid-column: span 2;
  }
  .menu:not(.open) > :not(.brand, .toggle) {
    display: none;
  }
  .page,
  .card {
    padding: 16px;
  }
}

@media (max-width: 600px) {
  input[type='search'] {
    flex-grow: 1;
  }
  thead {
    display: none;
  }
  tr {
    display: block;
    padding: 8px 0;
  }
  tr + tr {
    border-top: 1px solid var(--line);
  }
  td {
    display: block;
    padding: 3px 16px 3px 116px;
    border: 0;
    overflow-wrap: anywhere;
  }
  td:empty {
    display: none;
  }
  td:not(.buttons)::before {
    content: attr(data-label);
    float: left;
    width: 92px;
    margin-left: -100px;
    color: var(--quiet);
    font-size: 14px;
    line-height: 23px;
  }
  td::after {
    content: '';
    display: block;
    clear: both;
  }
  td.buttons {
    width: auto;
    padding-left: 16px;
    text-align: left;
    white-space: normal;
  }
  td.buttons > :is(button, a) {
    margin-top: 4px;
  }
}
