.statistics {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px;
}
.statistic {
  gap: 12px;
  padding: 16px 20px;
}
.statistic .icon-tile {
  width: 44px;
  height: 44px;
}
.statistic strong {
  color: var(--text-heading);
  font-size: 1.625rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

@media (width >= 768px) {
  .statistics {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
  .statistic {
    flex-direction: row;
    align-items: center;
  }
}
