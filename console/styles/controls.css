button,
input,
select,
textarea {
  font: inherit;
}

button {
  cursor: pointer;

  &:active,
  &:disabled {
    opacity: 0.6;
  }

  &:disabled {
    cursor: default;
  }
}

.button,
.control > :is(input, select, textarea) {
  min-height: 36px;
  padding: 6px 12px;
  border: 1px solid var(--fieldEdge);
  border-radius: 8px;
  background: var(--card);
  color: var(--text);

  @media (pointer: coarse) {
    min-height: 44px;
  }
}

.button {
  align-content: center;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;

  &.plain:hover {
    background: var(--well);
  }

  &.main,
  &.delete {
    border-color: transparent;
    background: var(--fill);
    color: var(--onFill);
  }

  &.delete {
    background: var(--delete);
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  max-width: 420px;

  label {
    font-size: 13px;
    font-weight: 600;
  }

  small:empty {
    display: none;
  }
}

.control {
  display: flex;
  align-items: center;
  gap: 8px;
  max-width: 100%;

  > :is(input, select, textarea) {
    flex: auto;
    min-width: 0;
  }

  > :is(input, textarea)[aria-invalid='true'] {
    border-color: var(--delete);
  }

  > input:has(+ span) {
    width: 100%;
    text-align: right;
  }
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 8px;
  padding: 0;
  color: var(--link);
  font-weight: 700;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(230px, 1fr));
  gap: 16px 24px;

  > fieldset {
    grid-column: 1 / -1;
    padding-bottom: 16px;
    border-bottom: 1px solid var(--line);
  }
}

.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: 8px;
  background: var(--wash);

  button {
    flex: auto;
    min-height: 32px;
    padding: 0 10px;
    border: 0;
    border-radius: 6px;
    background: none;
    color: var(--soft);
    font-weight: 600;
  }

  [aria-pressed='true'] {
    background: var(--fill);
    color: var(--onFill);
  }
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  font-weight: 600;
}

@media (width < 480px) {
  .spread > .segments {
    width: 100%;

    button {
      padding: 0 6px;
    }
  }
}

@media (pointer: coarse) {
  .segments button,
  .chip {
    min-height: 44px;
  }
}

progress {
  width: 100%;
  height: 20px;
}

.dropzone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 32px 16px;
  border: 1px dashed var(--fieldEdge);
  border-radius: 8px;
  background: var(--noteWash);
  text-align: center;

  &:focus-within {
    outline: 2px solid var(--glow);
  }

  .icon {
    color: var(--link);
    font-size: 28px;
  }

  /* The browser's own control takes the clicks and the dropped files. */
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}
