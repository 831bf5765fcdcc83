/* Tom Select, in the look of the other controls. */

.ts-wrapper.form-select {
  min-height: var(--control-height);
}
.ts-wrapper.focus {
  border-color: var(--accent);
  box-shadow: 0 0 0 1px var(--accent);
}
.ts-wrapper .ts-control,
.ts-wrapper.focus .ts-control {
  align-items: center;
  box-shadow: none;
}
.ts-control,
.ts-control input,
.ts-dropdown {
  color: var(--text-body);
}
.ts-wrapper.single .ts-control {
  flex-wrap: nowrap;
}
.ts-wrapper.single .item {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.ts-wrapper.single.has-items .ts-control > input {
  min-width: 1rem;
}
.ts-wrapper.multi .ts-control > div,
.ts-wrapper.multi .ts-control > div.active {
  padding-left: 8px;
  color: var(--accent);
  background: var(--accent-tint);
  font-weight: 500;
}
.ts-wrapper.plugin-remove_button:not(.rtl) .item .remove {
  border: 0;
}
.ts-wrapper.has-items .clear-button {
  border: 0;
  color: var(--text-secondary);
  opacity: 1;
  pointer-events: auto;
}
.ts-dropdown {
  overflow: hidden;
  border-color: var(--border);
  border-radius: 12px;
  box-shadow: var(--popover-shadow);
}
.ts-wrapper.disabled {
  border-color: var(--border);
}
.ts-wrapper:is(.disabled, :not(.has-items)) .clear-button {
  display: none;
}
.ts-dropdown-content {
  max-height: 280px;
}
.ts-dropdown :is(.option, .no-results) {
  padding: 8px 12px;
}
.ts-dropdown .active {
  color: var(--text-heading);
  background: var(--fill);
}
.ts-dropdown [data-selectable] .highlight {
  background: none;
  font-weight: 700;
}
