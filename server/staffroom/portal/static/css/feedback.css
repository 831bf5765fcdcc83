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
