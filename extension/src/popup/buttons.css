button {
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid transparent;
  border-radius: 14px;
  font: inherit;
  font-size: 15px;
  font-weight: 600;
  cursor: pointer;
}

button:hover {
  opacity: 0.88;
}

button:active {
  opacity: 0.72;
}

button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button.primary,
button.secondary {
  align-self: stretch;
  margin-top: 10px;
}

button.primary {
  background: var(--primary);
  color: var(--onPrimary);
}

button.secondary {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}

button.text {
  min-height: 32px;
  padding: 0 6px;
  background: none;
  color: var(--primary);
  font-size: 13px;
}
