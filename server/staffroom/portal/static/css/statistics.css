.statistics {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: clamp(8px, 2vw, 16px);
  margin: 0;
  padding: 0;
}
.statistic {
  gap: 12px;
  padding: 16px clamp(12px, 3vw, 20px);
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
