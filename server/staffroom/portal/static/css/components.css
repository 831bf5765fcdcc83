.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.avatar,
.icon-tile {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
}
.avatar {
  border-radius: 50%;
  color: var(--on-avatar);
  font-size: 0.8125rem;
  font-weight: 600;
}
.icon-tile {
  border-radius: 30%;
}

.media {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
}
.text-stack {
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow-wrap: anywhere;
}
.row-title {
  color: var(--text-heading);
  font-weight: 600;
}
a.row-title:hover {
  color: var(--accent);
}

.chip {
  display: inline-block;
  width: fit-content;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.status-line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  overflow-wrap: anywhere;
}
.count-badge {
  min-width: 20px;
  margin-left: auto;
  padding: 0 6px;
  border-radius: 10px;
  color: var(--on-accent);
  background: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 20px;
  text-align: center;
}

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

.notice {
  display: flex;
  gap: 10px;
  margin-bottom: 24px;
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 500;
  overflow-wrap: anywhere;
}
.notice a {
  color: inherit;
  text-decoration: underline;
}
.notice .icon {
  margin-top: 2px;
}
form.card > .notice {
  margin: 20px 20px 0;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  padding: 48px 24px;
  text-align: center;
}
.empty-state .icon-tile {
  width: 64px;
  height: 64px;
  margin-bottom: 10px;
  border-radius: 50%;
}
.empty-state .icon-tile .icon,
.page-header > .icon-tile .icon {
  width: 26px;
  height: 26px;
}
.empty-state h1 {
  font-size: 1.25rem;
}
.empty-state p {
  max-width: min(360px, 100%);
  color: var(--text-secondary);
}
.empty-state .btn {
  margin-top: 14px;
}

.confirmation {
  width: 420px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  color: var(--text-secondary);
  background: var(--card);
}
.confirmation::backdrop {
  background: var(--backdrop);
}
.confirmation h2 {
  font-size: 1.25rem;
  font-weight: 700;
}
.confirmation p {
  margin: 8px 0 20px;
}
