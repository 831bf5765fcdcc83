.btn {
  --bs-btn-color: var(--button-text);
  --bs-btn-bg: var(--button-fill);
  --bs-btn-border-color: var(--button-border, transparent);
  --bs-btn-hover-color: var(--button-text);
  --bs-btn-hover-bg: color-mix(in srgb, var(--button-fill), var(--text-heading) 6%);
  --bs-btn-hover-border-color: var(--bs-btn-border-color);
  --bs-btn-active-color: var(--button-text);
  --bs-btn-active-bg: color-mix(in srgb, var(--button-fill), var(--text-heading) 14%);
  --bs-btn-active-border-color: var(--bs-btn-border-color);
  --bs-btn-focus-box-shadow: 0 0 0 2px var(--card), 0 0 0 4px var(--accent);
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 16px;
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.btn-primary {
  --button-text: var(--on-accent);
  --button-fill: var(--accent);
}
.btn-secondary {
  --button-text: var(--text-heading);
  --button-fill: var(--fill);
}
.btn-success {
  --button-text: var(--on-accent);
  --button-fill: var(--success);
}
.btn-danger {
  --button-text: var(--danger);
  --button-fill: var(--danger-tint);
}
.btn-danger:hover,
.confirmation .btn-danger {
  --button-text: var(--on-accent);
  --button-fill: var(--danger);
}
.btn-outline-danger {
  --button-text: var(--danger);
  --button-fill: var(--card);
  --button-border: var(--border);
}
.btn-link {
  --button-text: var(--accent);
  --button-fill: transparent;
}
.btn-icon {
  --button-text: var(--text-secondary);
  --button-fill: transparent;
  width: var(--control-height);
  padding: 0;
}
[aria-busy] button {
  opacity: 0.6;
  cursor: progress;
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
