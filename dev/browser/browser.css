/* A browser keeps covered screens in the tab order; a phone does not. */
[data-testid="navigator"]
  [aria-hidden="true"]
  :is([data-testid="screen"], [role="tablist"]) {
  content-visibility: hidden;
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
  padding: 0;
  border: 0;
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
  box-sizing: border-box;
  width: min(100%, 480px);
  max-width: none;
  margin: auto auto 0;
  padding: 20px;
  border: 0;
  border-radius: 12px 12px 0 0;
  font-family: Roboto, system-ui, sans-serif;
}

.message-draft h2 {
  margin: 0;
  font-size: 1.25rem;
}

.message-draft dt {
  margin-top: 12px;
  font-weight: bold;
}

.message-draft dd {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.message-draft :is(a, button) {
  box-sizing: border-box;
  display: block;
  background: none;
  color: inherit;
  font: inherit;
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
  font-family: Roboto, system-ui, sans-serif;
  text-align: center;
}
