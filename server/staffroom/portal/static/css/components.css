.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.avatar,
.icon-tile {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
}

.avatar {
  border-radius: 50%;
  color: var(--on-avatar);
  font-size: 0.8125rem;
  font-weight: 600;
}

.icon-tile {
  border-radius: 30%;
}

.media {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
}

.text-stack {
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow-wrap: anywhere;
}

.row-title,
.row-title a {
  color: var(--text-heading);
  font-weight: 600;
}

a.row-title:hover,
.row-title a:hover {
  color: var(--accent);
}

.chip {
  display: inline-block;
  flex: none;
  width: fit-content;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

/* These can hold the name of a user or a request type. */
:is(.card-row, .status-line) > .chip {
  max-width: 160px;
  overflow: hidden;
  text-overflow: ellipsis;
}
.status-line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  overflow-wrap: anywhere;
}

.count-badge {
  min-width: 20px;
  margin-left: auto;
  padding: 0 6px;
  border-radius: 10px;
  color: var(--on-accent);
  background: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 20px;
  text-align: center;
}

/* Unlike `text-truncate`, this does not widen a table column. */
.line-clamp {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}
