/* A browser keeps covered screens in the tab order; a phone does not. */
[data-testid="navigator"]
  [aria-hidden="true"]
  :is([data-testid="screen"], [role="tablist"]) {
  visibility: hidden;
}

/* A dialog's title takes focus for screen readers only. */
[role="heading"]:focus-visible {
  outline: none;
}

.date-overlay,
.date-overlay::-webkit-calendar-picker-indicator {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.date-field {
  position: relative;
  border-radius: 12px;
}

.date-field:focus-within {
  outline: 2px solid var(--ink);
}

.message-draft {
  width: min(100%, 480px);
  max-width: none;
  margin: auto auto 0;
  padding: 20px;
  border-radius: 12px 12px 0 0;
  font-family: Roboto, system-ui, sans-serif;
}

.message-draft h2 {
  font-size: 1.25rem;
  font-weight: bold;
}

.message-draft dt {
  margin-top: 12px;
  font-weight: bold;
}

.message-draft dd {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.message-draft :is(a, button) {
  display: block;
  width: 100%;
  margin-top: 12px;
  padding: 12px;
  border: 1px solid;
  border-radius: 12px;
  text-align: center;
}

.lock-message {
  margin: auto;
  padding: 24px;
  text-align: center;
}
