.scroller {
  position: relative;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  max-width: 360px;
  padding: 8px 10px;
  text-align: left;
}

th {
  background: var(--well);
  color: var(--soft);
  font-size: 12px;
  white-space: nowrap;
}

tr + tr {
  border-top: 1px solid var(--line);
}

.bands td {
  min-width: 160px;
  vertical-align: top;
}

/* A file name or an email has no space to break at. */
td:is(.files-column, .officeName-column, .contact-column, .details-column) {
  min-width: 130px;
  overflow-wrap: anywhere;
}

.right {
  text-align: right;
  white-space: nowrap;
}

@media (width < 800px) {
  table,
  tbody {
    display: block;
  }

  thead,
  td:empty {
    display: none;
  }

  tr {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 20px;
    padding: 12px 0;
  }

  .scroller td {
    min-width: 0;
    max-width: 100%;
    padding: 0;
    text-align: left;
  }

  td::before {
    content: attr(data-heading);
    display: block;
    color: var(--soft);
    font-size: 12px;
  }

  table:not(.bands) td:first-child,
  td.actions-column {
    grid-column: 1 / -1;
    width: 100%;

    &::before {
      content: none;
    }
  }

  .bands tr {
    display: grid;
    grid-template-columns: 1fr 1fr;
    column-gap: 8px;
  }

  td .actions {
    flex-wrap: wrap;
    justify-content: start;
    gap: 8px;
  }
}
