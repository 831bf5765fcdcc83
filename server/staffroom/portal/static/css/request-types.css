.field-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.described-section .page-heading p {
  font-size: 0.875rem;
}

.icon-options {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  max-width: 332px;
}
.icon-options label {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  color: var(--text-secondary);
}
.icon-options label > * {
  grid-area: 1 / 1;
  cursor: pointer;
}
.icon-options input {
  width: 100%;
  height: 100%;
  border-radius: 12px;
  background: var(--background);
  appearance: none;
}
.icon-options input:checked {
  border: 2px solid var(--accent);
  background: var(--accent-tint);
}
.icon-options input:checked + .icon {
  color: var(--accent);
}

.route-steps {
  display: grid;
  gap: 12px;
  margin: 0;
  padding: 0;
  counter-reset: step;
}
.route-steps li {
  display: grid;
  grid-template-columns: 28px minmax(0, 1fr) auto;
  align-items: start;
  gap: 8px;
}
.route-steps li::before {
  content: counter(step);
  counter-increment: step;
  margin-top: calc((var(--control-height) - 28px) / 2);
  border-radius: 50%;
  color: var(--accent);
  background: var(--accent-tint);
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 28px;
  text-align: center;
}
.route-controls {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 8px;
}

/* The form has a row for every possible step. Of adjoining empty rows, only the first shows. */
.route-steps li:has(.route-role [value='']:checked) {
  &::before {
    content: '+';
    counter-increment: none;
    color: var(--text-secondary);
    background: var(--fill);
  }
  & .route-role {
    border-style: dashed;
    color: var(--text-secondary);
  }
  & .btn {
    visibility: hidden;
  }
  & + & {
    display: none;
  }
}
.route-role:not(:has([value='named_user']:checked)) + .route-user,
form:not(:has(#uses_balance:checked)) .accrual-fields {
  display: none;
}

@media (width >= 768px) {
  .described-section {
    grid-template-columns: minmax(0, 2fr) minmax(0, 5fr);
    gap: 40px;
    padding: 24px;
  }
  .field-columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
