.year-tabs {
  display: flex;
  padding: 0 20px 16px;
}
.date-tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  font-size: 1rem;
  font-weight: 700;
  line-height: 1.15;
  text-align: center;
}
.date-tile small {
  color: inherit;
  font-size: 0.6875rem;
  font-weight: 600;
  text-transform: uppercase;
}

.date-preview {
  max-width: 860px;
}
.date-preview section + section {
  border-top: 1px solid var(--border);
}
.date-preview .card-row {
  flex-wrap: wrap;
}
.date-preview .media {
  flex: 1 1 200px;
}
.date-preview .card-footer {
  position: sticky;
  bottom: 0;
  background: var(--card);
}
/* Keeps a focused option clear of the sticky footer. */
html:has(.date-preview) {
  scroll-padding-bottom: 88px;
}

/* A label that shows the state of the transparent checkbox or radio button that covers it. */
.toggle {
  position: relative;
  display: grid;
  flex: auto;
  place-items: center;
  border-radius: 9px;
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;
}
.toggle input {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.weekday-picker {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 4px;
}
.weekday-picker .toggle {
  min-height: 44px;
  background: var(--fill);
}
.kind-picker {
  display: flex;
  flex: 0 1 360px;
  padding: 3px;
  border-radius: 12px;
  background: var(--fill);
}
.kind-picker .toggle {
  min-height: calc(var(--control-height) - 6px);
}
.toggle:has(input:checked) {
  color: var(--on-accent);
  background: var(--accent);
  forced-color-adjust: none;
}
.toggle:has(input[value='']:checked) {
  color: var(--text-heading);
  background: var(--card);
  box-shadow: 0 0 0 1px var(--control-border);
}
