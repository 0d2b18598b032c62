html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  background: #f9fafb;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
}

:where(:focus-visible) {
  outline: 2px solid #2563eb;
  outline-offset: 1px;
}

.glyph {
  position: relative;
  font: 1em MaterialDesignIcons;
  text-align: start;
  vertical-align: middle;
  -webkit-user-select: none;
  user-select: none;
}
