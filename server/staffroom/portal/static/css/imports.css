.form-control[type='file'] {
  padding: 32px 20px;
  border-style: dashed;
  border-radius: 12px;
  background: var(--background);
  font-size: 0.875rem;
}
.form-control[type='file']::file-selector-button {
  min-height: var(--control-height);
  margin: 0 12px 0 0;
  padding: 0 16px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  color: var(--text-heading);
  background: var(--card);
  font-weight: 600;
}

.statistics.import-totals {
  grid-template-columns: repeat(3, minmax(0, 1fr));
}

.change-list {
  display: grid;
  gap: 2px 16px;
  margin: 0;
  overflow-wrap: anywhere;
}
.change-list :is(dt, dd) {
  margin: 0;
  color: var(--text-secondary);
  font-weight: 400;
}
.change-list :is(del, ins) {
  text-decoration: none;
}
.change-list ins {
  color: var(--text-heading);
  font-weight: 600;
}

@media (width < 768px) {
  .change-list dt {
    font-size: 0.75rem;
  }
  .change-list dd + dt {
    margin-top: 8px;
  }
}

@media (width >= 768px) {
  .change-list {
    grid-template-columns: 128px minmax(0, 1fr);
  }
}
