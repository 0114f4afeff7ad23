.phone {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  max-width: 100%;
  height: clamp(540px, 100vh - var(--header-height) - 2 * var(--gap), 860px);
  overflow: clip;
  color: #fff;
  background: var(--text);
  border: 8px solid var(--text);
  border-radius: 32px;
  box-shadow: 0 12px 32px #181b2229;
}

.status-bar {
  position: relative;
  z-index: 1;
  display: flex;
  gap: 10px;
  width: 390px;
  max-width: 100%;
  padding: 0 18px 7px;
  font-size: 12px;
  font-weight: 500;
  font-variant-numeric: tabular-nums;

  > span {
    white-space: nowrap;
  }

  > span:last-child {
    margin-left: auto;
    overflow: hidden;
    color: #b4bac6;
    text-overflow: ellipsis;
  }

  details {
    flex: none;
    padding: 0;
    border: 0;
  }

  details summary {
    margin: 0;
    padding: 0 8px;
    color: var(--text);
    background: #ffd666;
    border-radius: 9px;
  }

  .list {
    position: absolute;
    inset: 100% 0 auto;
    max-height: 400px;
    padding: 4px 4px 12px;
    font-size: 14px;
    font-weight: 400;
    color: var(--text);
    background: var(--text);
    border-radius: 0 0 16px 16px;
  }
}

.screen {
  position: relative;
  overflow: clip;
  border-radius: 0 0 24px 24px;

  iframe {
    position: absolute;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 64px 12px 24px;
  background: linear-gradient(#2c3444, #151922);

  > strong {
    font-size: 64px;
    font-weight: 300;
    line-height: 1;
  }

  .list {
    align-self: stretch;
    max-height: none;
    color: var(--text);
  }

  > button {
    flex: none;
    margin-top: auto;
  }
}

.lids {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 5px;
  padding: 8px 8px 11px;
  background: var(--page);
  border-radius: 14px;
  box-shadow: inset 0 -3px var(--line);

  /* The compartment under a lid, with a tablet in it. */
  span {
    background: radial-gradient(circle at 50% 72%, #fff 7px, transparent 8px)
      #9fb4cb;
    border-radius: 8px;
    perspective: 240px;
  }

  button {
    display: block;
    width: 100%;
    height: 60px;
    padding: 0;
    font-size: 17px;
    font-weight: 600;
    color: var(--accent);
    background: var(--accent-fill);
    border-color: #a9c8e8;
    border-bottom-width: 3px;
    transform-origin: top;

    &:hover {
      background: #d2e5f8;
    }
  }
}
