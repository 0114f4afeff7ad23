button,
select,
input {
  font: inherit;
  color: var(--text);
  accent-color: var(--accent);
}

button,
select,
input[type='number'],
input[type='time'] {
  height: 32px;
  padding: 0 10px;
  background: var(--card);
  border: 1px solid var(--control-line);
  border-radius: 8px;
}

select {
  width: 176px;
  padding-inline: 6px;
}

input[type='number'] {
  width: 88px;
}

button {
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    background: var(--fill);
  }

  &:active {
    filter: brightness(0.92);
  }

  &:disabled {
    opacity: 0.5;
    cursor: default;
  }

  &[aria-pressed='true'] {
    color: var(--accent);
    background: var(--accent-fill);
    border-color: var(--accent);
  }

  &.primary {
    color: #fff;
    background: var(--text);
    border-color: var(--text);
  }
}

a {
  font-weight: 500;
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

.segments {
  display: flex;

  > :not(:first-child) {
    margin-left: -1px;
    border-start-start-radius: 0;
    border-end-start-radius: 0;
  }

  > :not(:last-child) {
    border-start-end-radius: 0;
    border-end-end-radius: 0;
  }
}

.field {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 36px;

  label {
    flex: 1;
  }
}

.field + .row {
  margin-top: 8px;
}

[role='switch'] {
  width: 36px;
  height: 20px;
  appearance: none;
  background: radial-gradient(circle, #fff 7.5px, transparent 8.5px) left / 20px
    no-repeat #8a919e;
  border-radius: 10px;
  cursor: pointer;
  transition: background 0.12s;

  &:checked {
    background-color: var(--accent);
    background-position: right;
  }
}

details {
  padding-top: 12px;
  border-top: 1px solid var(--line);

  summary {
    font-weight: 500;
    color: var(--muted);
    cursor: pointer;
  }

  &[open] summary {
    margin-bottom: 8px;
  }
}

.badge {
  padding: 2px 10px;
  font-size: 12px;
  font-weight: 500;
  color: var(--muted);
  background: var(--fill);
  border-radius: 10px;
}

dialog {
  width: 440px;
  margin: auto;
  padding: 0;
  background: none;
  border: 0;

  &::backdrop {
    background: #181b2280;
  }
}
