.is-remaining {
  --segment-color: var(--accent);
}
.is-pending {
  --segment-color: var(--warning-chart);
}
.is-used {
  --segment-color: var(--border);
}
.balance-bar {
  display: block;
  width: 100%;
  height: 8px;
  border-radius: 4px;
  background: var(--border);
}
.balance-bar rect {
  fill: var(--segment-color);
}

.balance-summary {
  flex-wrap: wrap;
  gap: 8px;
  padding-bottom: 16px;
}
.balance-cell {
  display: flex;
  align-items: center;
}
.balance-cell .row-title {
  min-width: 48px;
}
.balance-cell .balance-bar {
  width: 140px;
}

.balance-figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  gap: 16px;
}
.balance-figures dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.balance-figures dt[class]::before {
  content: '';
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 3px;
  background: var(--segment-color);
}
.balance-figures dd {
  margin: 0;
  color: var(--text-heading);
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}
:is(.balance-figures, .balance-cell) .is-negative {
  color: var(--danger);
}

.ledger-days {
  color: var(--text-heading);
  font-size: 1rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}
.ledger-days.is-positive {
  color: var(--success);
}
