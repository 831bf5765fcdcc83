.field-stack,
.form-section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.form-section {
  padding: 20px;
}
.form-section + .form-section {
  border-top: 1px solid var(--border);
}
.form-section :is(h2, .full-width) {
  grid-column: 1 / -1;
}
.form-label {
  float: none;
  margin-bottom: 6px;
  color: var(--text-heading);
  font-size: 0.875rem;
  font-weight: 500;
}
.form-text,
.field-error {
  margin-top: 6px;
  font-size: 0.8125rem;
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-weight: 500;
}
.field-error .icon {
  width: 15px;
}

.form-control,
.form-select {
  min-height: var(--control-height);
  font-size: inherit;
}
.form-control:focus,
.form-select:focus {
  border-color: var(--accent);
  box-shadow: 0 0 0 1px var(--accent);
}
.form-control:disabled,
.form-select:disabled {
  border-color: var(--border);
  color: var(--text-secondary);
}
.field [aria-invalid],
.field [aria-invalid] + .ts-wrapper {
  --accent: var(--danger);
  border-color: var(--danger);
}

.option-row input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  /* The browser picks a mark that contrasts with the accent of either color scheme. */
  accent-color: var(--accent);
}
.option-row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  cursor: pointer;
}
fieldset .option-row + .option-row {
  margin-top: 8px;
}
.option-row:has(:checked) {
  border-color: var(--accent);
}

@media (width >= 768px) {
  .form-section {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
