.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.row,
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.spread {
  justify-content: space-between;
}

.actions {
  display: flex;
  justify-content: end;
  gap: 4px;
}

.frame {
  display: grid;
  grid-template-columns: 216px minmax(0, 1fr);
}

.frame > main {
  max-width: 1400px;
  padding: 24px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 4px;
  height: 100vh;
  padding: 12px;
  overflow-y: auto;
  background: var(--slate);
  color: var(--onFill);

  > strong {
    padding: 16px 12px;
    font-size: 17px;
  }

  .segments {
    margin-top: auto;
  }
}

.entry {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: inherit;
  font-weight: 600;
  text-decoration: none;

  &:hover {
    background: var(--faintGlow);
  }

  &[aria-current] {
    background: var(--fill);
  }
}

.gate {
  display: grid;
  grid-template-columns: minmax(0, 400px);
  place-content: center;
  gap: 16px;
  min-height: 100vh;
  padding: 20px;
  background: var(--slate);

  .panel {
    padding: 32px;
  }

  .segments {
    justify-self: center;
  }
}

.panel,
dialog {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
}

dialog {
  width: 460px;
  padding: 24px;

  &::backdrop {
    background: var(--scrim);
  }
}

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
  padding: 8px 12px;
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

tr:has(.field) > td {
  min-width: 160px;
  vertical-align: top;
}

.right {
  text-align: right;
  white-space: nowrap;
}

.empty {
  padding: 32px 16px;
  color: var(--soft);
  text-align: center;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 12px;
}

@media (width < 800px) {
  .frame {
    display: block;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    height: auto;

    > strong {
      width: 100%;
    }
  }
}

dialog:has(.map) {
  width: 720px;
}

.map {
  height: 340px;
  border-radius: 8px;
  background: var(--well);
}
