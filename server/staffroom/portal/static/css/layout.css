body {
  background: var(--background);
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

h1 {
  margin: 0;
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

h2,
h3 {
  margin: 0;
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.375;
}

p {
  margin: 0;
}

a {
  color: var(--accent);
  text-decoration: none;
}

small {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 2000;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
}

.brand-name {
  color: var(--text-heading);
  font-size: 1.0625rem;
  font-weight: 700;
  line-height: 1.2;
}

.portal-page {
  max-width: 1200px;
  margin: 0 auto;
  padding: 24px 16px 48px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  margin-bottom: 24px;
}

.page-header > :is(.avatar, .icon-tile) {
  width: 56px;
  height: 56px;
  font-size: 1.25rem;
}

.page-header .page-heading {
  flex: 1 1 220px;
  min-width: 0;
}

.page-header .button-row:empty {
  display: none;
}

.page-heading p {
  margin-top: 4px;
  color: var(--text-secondary);
}

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: var(--control-height);
  margin: -12px 0 4px -4px;
  font-weight: 500;
}

.card-stack,
.detail-layout,
.card-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.public-page {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 24px;
  max-width: 440px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 24px 16px 64px;
}

.public-page .brand {
  justify-content: center;
}

.public-page .brand-name {
  font-size: 1.25rem;
}

.public-page .card {
  gap: 24px;
  padding: clamp(24px, 6vw, 32px);
  border-radius: 20px;
}

.public-page .notice {
  margin: 0;
}

.public-page .empty-state {
  padding: 8px 0;
}

@media (width < 576px) {
  .page-header > :is(.avatar, .icon-tile) + .page-heading h1 {
    font-size: 1.25rem;
  }
}

@media screen and (width >= 992px) {
  .portal-page {
    padding: 36px 32px 64px;
  }
}

@media (width >= 1200px) {
  .detail-layout {
    grid-template-columns: minmax(0, 1fr) 372px;
  }
  .card-columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
