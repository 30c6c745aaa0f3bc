/* Expanded, the panel pushes the app down. Collapsed, only its tab shows, above the header's title. */
body:has(#dev-panel-content) {
  display: flex;
  flex-direction: column;

  #root {
    min-height: 0;
  }
}

#dev-panel {
  background: #16212e;
  color: #f0f4f8;
  font:
    12px/16px 'Pretendard Variable',
    sans-serif;
}

#dev-panel-toggle {
  position: fixed;
  top: 0;
  left: calc(50% - 36px);
  z-index: 1;
  width: 72px;
  border-radius: 0 0 8px 8px;
  background: #2b3746;
}

#dev-panel-content {
  display: grid;
  gap: 8px;
  padding: 24px 12px 12px;

  div {
    display: flex;
    flex-wrap: wrap;
    gap: 6px 10px;
  }

  ul {
    display: grid;
    gap: 4px;
  }

  li,
  label {
    display: flex;
    align-items: center;
    gap: 4px;
  }

  li {
    padding: 8px;
    border-radius: 8px;
    background: #2b3746;
  }

  p {
    display: grid;
    flex: 1;
  }

  button {
    padding: 6px 8px;
    border-radius: 6px;
    background: #1b4fd8;
  }

  button:disabled {
    opacity: 0.5;
  }
}
