#demo-bar {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  gap: 0 20px;
  justify-content: center;
  padding: 2px 8px;
  color: #d1d5db;
  font:
    12px system-ui,
    sans-serif;
  background: #1f2937;
}

#demo-bar [role='group'] {
  display: flex;
  gap: 4px;
  align-items: center;
  padding: 2px 0;
}

#demo-bar :is(a, button) {
  padding: 6px 8px;
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  background: #374151;
  border: 0;
  border-radius: 6px;
  cursor: pointer;
}

#demo-bar [aria-pressed='true'] {
  color: #1f2937;
  background: #fff;
}

/* On a phone each title stands above its buttons, so that two groups share a line. */
@media (max-width: 600px) {
  #demo-bar {
    gap: 0 8px;
    justify-content: space-between;
    font-size: 11px;
  }

  #demo-bar [role='group'] {
    position: relative;
    padding-top: 14px;
  }

  #demo-bar span {
    position: absolute;
    top: 0;
  }
}

/* At a desk it stays above dialogs, so that the label can be changed while the scanner is open. */
@media (min-width: 900px) {
  #demo-bar {
    position: relative;
    z-index: 10000;
  }
}
