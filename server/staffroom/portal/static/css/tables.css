.list-toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 16px;
}
.tabs {
  display: flex;
  max-width: 100%;
  padding: 3px;
  overflow-x: auto;
  border-radius: 12px;
  background: var(--fill);
}
.tabs a {
  display: grid;
  flex: auto;
  place-items: center;
  min-height: calc(var(--control-height) - 6px);
  padding: 0 clamp(10px, 2vw, 20px);
  border-radius: 9px;
  color: var(--text-body);
  font-size: 0.875rem;
  font-weight: 500;
  white-space: nowrap;
}
.tabs a[aria-current] {
  color: var(--text-heading);
  background: var(--card);
  font-weight: 600;
}

.filter-bar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 16px 20px;
  font-size: 0.875rem;
}
.filter-bar > .form-select {
  flex: 1 1 auto;
  width: 136px;
  text-overflow: ellipsis;
}
.filter-bar > .btn {
  flex-grow: 1;
}
.card-header + .filter-bar {
  padding-top: 0;
}
.search-box {
  position: relative;
  flex: 12 1 190px;
}
.search-box .icon {
  position: absolute;
  inset: 0 auto 0 12px;
  margin: auto;
  color: var(--text-secondary);
}
.search-box input {
  padding-left: 38px;
}
.inline-field {
  display: flex;
  flex: 1 1 180px;
  align-items: center;
  gap: 8px;
  color: var(--text-secondary);
  white-space: nowrap;
}
.inline-field label {
  min-width: 36px;
  text-align: right;
}

.data-table {
  width: 100%;
  font-size: 0.875rem;
}
.data-table th {
  padding: 10px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.data-table:first-child th {
  padding-top: 16px;
}
.data-table td {
  max-width: 320px;
  padding: 10px;
}
.data-table tr > :first-child {
  min-width: 220px;
  padding-left: 20px;
}
.data-table tr > :last-child {
  padding-right: 20px;
}
.data-table tbody tr {
  border-top: 1px solid var(--border);
}
.actions-cell {
  text-align: right;
}
.actions-cell .button-row {
  flex-wrap: nowrap;
  justify-content: flex-end;
}

.card:has(> .data-table) {
  container-type: inline-size;
}

@container (width >= 780px) {
  .data-table .text-cell {
    width: 18%;
  }

  .data-table .email-cell {
    max-width: 200px;
  }
}

@media (width >= 576px) {
  .filter-bar > :is([name='department'], .ts-wrapper).form-select {
    width: 168px;
  }
}

@media (width < 576px) {
  .tabs {
    flex-grow: 1;
  }
  .tabs a {
    padding: 0 6px;
    font-size: 0.8125rem;
  }
  .inline-field {
    flex-basis: 100%;
  }
}

/* In a narrow card, each row becomes a block with its first cell as the heading. */
@container (width < 780px) {
  .data-table,
  .data-table tbody {
    display: block;
  }
  .data-table thead,
  .optional-cell,
  .actions-cell:not(:has(*)) {
    display: none;
  }
  .data-table tbody tr {
    display: flex;
    flex-wrap: wrap;
    gap: 12px;
    padding: 14px 20px;
  }
  .data-table:first-child tbody tr:first-child {
    border: 0;
  }
  .data-table tbody tr > td:nth-child(n) {
    flex: 1 1 auto;
    min-width: 0;
    max-width: 100%;
    padding: 0;
  }
  .data-table td:first-child {
    width: 100%;
  }
  .data-table td[data-label] :is(.avatar, .icon-tile) {
    display: none;
  }
  .data-table td[data-label]::before {
    content: attr(data-label);
    display: block;
    margin-bottom: 2px;
    color: var(--text-secondary);
    font-size: 0.75rem;
  }
}
