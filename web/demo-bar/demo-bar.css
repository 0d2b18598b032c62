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

/* On a phone the bar is one line that scrolls sideways, with each title above its buttons. */
@media (max-width: 760px) {
  #demo-bar {
    flex-wrap: nowrap;
    gap: 12px;
    justify-content: flex-start;
    overflow-x: auto;
    white-space: nowrap;
  }

  #demo-bar [role='group'] {
    position: relative;
    padding-top: 16px;
  }

  #demo-bar span {
    position: absolute;
    top: 0;
    font-size: 11px;
  }
}
