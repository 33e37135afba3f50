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
  background: linear-gradient(var(--slate) 0 0) 0 0 / 216px 100% no-repeat;
}

.frame > main {
  max-width: 1400px;
  padding: 24px;
  background: var(--page);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100vh;
  padding: 12px;
  overflow-y: auto;
  background: var(--slate);
  color: var(--onFill);

  strong {
    padding: 9px 12px;
    font-size: 17px;
  }

  [aria-expanded] {
    display: none;
  }
}

.menu {
  display: flex;
  flex: auto;
  flex-direction: column;
  gap: 4px;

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

  &[title]::after {
    content: '';
    width: 8px;
    height: 8px;
    border-radius: 50%;
    background: var(--cautionFill);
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
  /* Not centred, so that an error's line does not move what is being clicked. */
  max-height: 92dvh;
  margin-top: 4dvh;
  padding: 24px;

  &::backdrop {
    background: var(--scrim);
  }
}

.empty {
  padding: 32px 16px;
  color: var(--soft);
  text-align: center;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
}

dialog:has(.map) {
  width: 720px;
}

.map {
  height: 340px;
  border-radius: 8px;
  background: var(--well);
}

.toast {
  position: fixed;
  right: 16px;
  bottom: 16px;
  max-width: min(480px, 100vw - 32px);
  font-weight: 600;
  pointer-events: none;

  .notice {
    box-shadow: 0 4px 16px var(--pinShadow);
  }
}

@media (width < 800px) {
  .frame {
    display: block;
  }

  .frame > main {
    padding: 16px 12px;
  }

  .sidebar {
    z-index: 1;
    height: auto;
    max-height: 100dvh;
    padding: 6px 4px;

    [aria-expanded] {
      display: flex;
    }

    &:has([aria-expanded='false']) .menu {
      display: none;
    }
  }
}
