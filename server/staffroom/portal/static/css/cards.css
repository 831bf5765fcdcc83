.card {
  --bs-card-border-radius: 14px;
  --bs-card-border-color: var(--border);
  --bs-card-cap-bg: transparent;
  --bs-card-cap-padding-x: 20px;
  --bs-card-cap-padding-y: 16px;
  --bs-card-spacer-x: 20px;
  --bs-card-spacer-y: 20px;
  border: 0;
}

.card-narrow {
  max-width: 560px;
}

.card-header,
.card-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.card-header {
  border: 0;
}

.card-header p,
.card-summary p {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.card-header .btn-link {
  margin: -10px -12px;
}

.card-row {
  padding: 12px 20px;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}

.card-row:first-child {
  border: 0;
}

/* The area of the row's `stretched-link`. */
.linked-row {
  position: relative;
}

.linked-row:hover {
  background: color-mix(in srgb, var(--background) 50%, transparent);
}

.card-summary {
  display: grid;
  gap: 12px;
  margin-top: -8px;
  padding-top: 0;
}

.action-row {
  flex-wrap: wrap;
  min-height: 68px;
}

.action-row .media {
  flex: 1 1 160px;
}

/* Aligns a wrapped button with the text above it. */
:is(.action-row, .timeline) .btn {
  margin-left: 48px;
}
