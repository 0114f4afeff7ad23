/* The bench is neutral grey, so that the app's own colours stand out. */
:root {
  --page: #eceef1;
  --card: #fff;
  --fill: #f4f5f7;
  --line: #dcdfe5;
  --control-line: #c3c8d1;
  --text: #181b22;
  --muted: #565d6b;
  --accent: #0f5fad;
  --accent-fill: #e3effb;
  --danger: #b3191f;
  --gap: 16px;
  --header-height: 64px;

  color: var(--text);
  background: var(--page);
  font:
    14px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
  scroll-padding-top: calc(var(--header-height) + var(--gap));
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

.header {
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 24px;
  min-height: var(--header-height);
  padding: 8px 20px;
  background: var(--card);
  border-bottom: 1px solid var(--line);

  h1 {
    display: flex;
    align-items: center;
    gap: 10px;
    font-size: 16px;
  }
}

.clock {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;

  time {
    font-size: 26px;
    font-weight: 600;
    font-variant-numeric: tabular-nums;
  }

  p {
    min-width: 112px;
    font-size: 12px;
    line-height: 1.25;
    color: var(--muted);
  }
}

.workspace {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  max-width: 1720px;
  margin: auto;
  padding: var(--gap) 20px;
}

.phones {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--gap);
  min-width: 0;
}

.panels {
  flex: 1 1 340px;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  align-items: start;
  gap: var(--gap);
  min-width: 0;
  max-width: 920px;
}

.stack,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--gap);
}

.card {
  gap: 12px;
  padding: var(--gap);
  background: var(--card);
  border: 1px solid var(--line);
  border-radius: 12px;

  > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }

  h2 {
    font-size: 15px;
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.hint {
  font-size: 13px;
  color: var(--muted);
}

.list {
  display: grid;
  gap: 6px;
  max-height: 232px;
  padding: 0;
  overflow-y: auto;
  list-style: none;

  li {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 8px 10px;
    background: var(--fill);
    border-radius: 8px;
  }

  li > div {
    flex: 1;
    min-width: 0;
    overflow-wrap: anywhere;
  }

  strong {
    font-weight: 500;
  }

  code {
    font-size: 20px;
    font-weight: 700;
    user-select: all;
  }
}

.notice {
  max-width: 440px;
  margin: 20vh auto 0;
  padding: var(--gap);
  font-size: 16px;
  text-align: center;
}

.error {
  position: fixed;
  z-index: 3;
  right: 20px;
  bottom: 20px;
  display: flex;
  align-items: center;
  gap: 12px;
  max-width: min(480px, 100vw - 40px);
  padding: 12px 16px;
  color: #fff;
  background: var(--danger);
  border-radius: 12px;
}

/* The clock and the phones stay in view wherever the panels fit beside them. */
@media (min-width: 1100px) and (min-height: 640px) {
  .header {
    position: sticky;
    top: 0;
  }

  .phones:has(> :only-child, > [hidden]) {
    position: sticky;
    top: calc(var(--header-height) + var(--gap));
  }
}

@media (min-width: 1270px) and (min-height: 640px) {
  .phones {
    position: sticky;
    top: calc(var(--header-height) + var(--gap));
  }
}
