.verification-code {
  color: var(--text-secondary);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.verification-code.is-pending {
  color: var(--text-heading);
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: 0.04em;
}
.device-summary {
  flex-wrap: wrap;
}

/* Two lines: the model with the verification code, then the status with the actions. */
.device-summary > :first-child {
  flex: 1 1 calc(100% - 112px);
}

.enrollment-code {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  text-align: center;
}
.enrollment-code img {
  width: 224px;
  max-width: 100%;
  border-radius: 12px;
  image-rendering: pixelated;
}
.enrollment-code :is(dl, dd) {
  margin: 0;
  overflow-wrap: anywhere;
}
.enrollment-code dt {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 500;
}
.enrollment-code .enrollment-code-text {
  margin-bottom: 8px;
  color: var(--text-heading);
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  user-select: all;
}

.enrollment-instructions {
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-evenly;
  gap: 40px;
  padding: 40px 24px;
}
.steps {
  display: grid;
  flex: 0 1 380px;
  gap: 24px;
  margin: 0;
  padding: 0;
  color: var(--text-secondary);
  list-style: none;
}
.steps li {
  position: relative;
  padding-left: 48px;
}
.steps li::before {
  content: counter(list-item);
  position: absolute;
  left: 0;
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  color: var(--accent);
  background: var(--accent-tint);
  font-weight: 700;
}
.steps strong {
  display: block;
  color: var(--text-heading);
  font-size: 1rem;
  font-weight: 600;
}

.code-distribution:has([value='without_device']:checked) #user_ids-field {
  display: none;
}
.code-sheet {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(290px, 1fr));
  gap: 16px;
}
.code-sheet .card {
  justify-content: space-between;
  gap: 16px;
  break-inside: avoid;
}

@media print {
  .code-sheet .card {
    border: 1px dashed var(--control-border);
  }
  .code-sheet img {
    width: 160px;
  }
}
