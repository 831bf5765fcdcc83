.top-bar {
  display: flex;
  justify-content: space-between;
  padding: 8px 8px 8px 16px;
  background: var(--card);
}

.sidebar {
  --bs-offcanvas-width: 280px;
  --bs-offcanvas-border-width: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100%;
  padding: 20px 12px 12px;
  overflow-y: auto;
  /* Bootstrap makes an expanded offcanvas transparent with the same priority. */
  background: var(--card) !important;
}

.sidebar .brand {
  padding: 0 8px 4px;
}

.sidebar ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.sidebar-title {
  padding: 0 12px 4px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
}

.sidebar-link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  padding: 0 12px;
  border-radius: 8px;
  color: var(--text-body);
  font-weight: 500;
}

.sidebar-link:hover {
  background: var(--background);
}

.sidebar-link[aria-current] {
  color: var(--accent);
  background: var(--accent-tint);
  font-weight: 600;
}

.sidebar-account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: auto;
  padding: 12px 0 0 8px;
  border-top: 1px solid var(--border);
}

.sidebar-account .row-title {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media screen and (width >= 992px) {
  body:has(.sidebar) {
    padding-left: 248px;
  }
  .sidebar {
    position: fixed;
    inset: 0 auto 0 0;
    width: 248px;
    border-right: 1px solid var(--border);
  }
}

/* Fits an administrator's whole menu in a laptop's window. */
@media (pointer: fine) and (width >= 992px) and (height < 860px) {
  .sidebar {
    --control-height: 32px;

    gap: 16px;
  }
}
