/* The app's color tokens, and the Bootstrap variables that read them. No other file has a color. */

:root {
  color-scheme: light dark;

  --background: light-dark(#f6f6f9, #1d1a21);
  --card: light-dark(#ffffff, #29232c);
  --fill: light-dark(#ebebf0, #362e3b);
  --border: light-dark(#e2e1e7, #3d3443);
  --control-border: color-mix(in srgb, var(--text-secondary) 45%, var(--card));
  --text-heading: light-dark(#221f26, #f8f7fa);
  --text-body: light-dark(#363339, #ebe7ee);
  --text-secondary: light-dark(#67636e, #ab9fb6);
  --accent: light-dark(#0869c9, #5fb4fb);
  --accent-tint: light-dark(#e2effc, #1c3450);
  --on-accent: light-dark(#ffffff, #0b1b2b);
  --duty: light-dark(#6740d4, #bba5ff);
  --duty-tint: light-dark(#eee9fd, #352b57);
  --success: light-dark(#1c7535, #6fd387);
  --success-tint: light-dark(#e1f4e5, #1e3826);
  --warning: light-dark(#8a5700, #f0bd5b);
  --warning-tint: light-dark(#fdf0d3, #40311a);
  --warning-chart: #e7b04a;
  --danger: light-dark(#bf2c2c, #ff8d8d);
  --danger-tint: light-dark(#fce7e7, #48232a);
  --on-avatar: #ffffff;
  --backdrop: #00000073;
  --popover-shadow: 0 12px 32px #00000029;
  --control-height: 40px;

  --bs-body-font-family: 'Inter Variable', system-ui, sans-serif;
  --bs-body-font-size: 0.9375rem;
  --bs-body-line-height: 1.4;
  --bs-body-bg: var(--card);
  --bs-body-color: var(--text-body);
  --bs-heading-color: var(--text-heading);
  --bs-secondary-color: var(--text-secondary);
  --bs-secondary-bg: var(--fill);
  --bs-tertiary-bg: var(--fill);
  --bs-border-color: var(--control-border);
  --bs-border-radius: 8px;
}

@media (pointer: coarse), (width < 768px) {
  :root {
    --control-height: 44px;
  }
}

@media print {
  :root {
    color-scheme: light;
  }
}

/* An image cannot read a variable, so this chevron has a gray that suits both schemes. */
.form-select {
  --bs-form-select-bg-img: url("data:image/svg+xml,%3csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3e%3cpath fill='none' stroke='%23898192' stroke-linecap='round' stroke-width='2' d='m2 5 6 6 6-6'/%3e%3c/svg%3e");
}

.tone-neutral {
  color: var(--text-secondary);
  background: var(--fill);
}
.tone-accent {
  color: var(--accent);
  background: var(--accent-tint);
}
.tone-duty {
  color: var(--duty);
  background: var(--duty-tint);
}
.tone-success {
  color: var(--success);
  background: var(--success-tint);
}
.tone-warning {
  color: var(--warning);
  background: var(--warning-tint);
}
.tone-danger {
  color: var(--danger);
  background: var(--danger-tint);
}

.text-secondary {
  color: var(--text-secondary) !important;
}
.warning-text {
  color: var(--warning);
  font-weight: 600;
}

.avatar-0 {
  background: #4470cf;
}
.avatar-1 {
  background: #1f8060;
}
.avatar-2 {
  background: #22808a;
}
.avatar-3 {
  background: #7c57d6;
}
.avatar-4 {
  background: #c23f7e;
}
.avatar-5 {
  background: #b05a26;
}
.avatar-6 {
  background: #5f6f8a;
}
.avatar-7 {
  background: #a3479f;
}
