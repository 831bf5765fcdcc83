.property-list {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 16px;
  margin: 0;
  padding: 0 20px 20px;
}
.property-list dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.property-list dd {
  margin: 2px 0 0;
}
.text-property {
  grid-column: 1 / -1;
}
.text-property dd,
.timeline-comment {
  overflow-wrap: anywhere;
  unicode-bidi: plaintext;
  white-space: pre-line;
}

.timeline {
  margin: 0;
  padding: 4px 20px 0;
  list-style: none;
}
.timeline li {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 12px;
  padding-bottom: 24px;
}
.timeline li:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 40px auto 4px 17px;
  width: 2px;
  background: var(--border);
}
.timeline .icon-tile {
  border-radius: 50%;
}
.timeline .text-stack {
  flex: 1 1 160px;
}
.timeline-comment {
  width: fit-content;
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--background);
  font-size: 0.875rem;
}

@container (width >= 780px) {
  .payroll-row {
    height: 61px;
  }
}

/* Moves the export button next to the month. */
@container (width < 780px) {
  .data-table .payroll-row {
    display: grid;
    grid-template-columns: 1fr 1fr 104px;
    align-items: center;
  }
  .payroll-row td:is(:first-child, [data-label='Not included']) {
    grid-column: span 2;
  }
  .payroll-row .actions-cell {
    grid-area: 1 / 3;
  }
}
