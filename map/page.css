@font-face {
  font-family: 'Pretendard Medium';
  font-weight: 500;
  src: url('pretendard/dist/web/static/woff2-subset/Pretendard-Medium.subset.woff2');
}

@font-face {
  font-family: 'Pretendard Bold';
  font-weight: 700;
  src: url('pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2');
}

body {
  margin: 0;
  overflow: hidden;
  user-select: none;
  -webkit-font-smoothing: antialiased;
  -webkit-touch-callout: none;
}

.map {
  position: fixed;
  inset: 0;
  font:
    500 12px/16px 'Pretendard Medium',
    sans-serif;
}

.map :focus-visible {
  outline: 2px solid var(--color-brandText);
  outline-offset: -2px;
}

.attribution {
  position: fixed;
  right: var(--padding-right);
  bottom: var(--padding-bottom);
  padding: 1px 10px 1px 6px;
  border-top-left-radius: 6px;
  background: var(--color-card);
  color: var(--color-foreground);
  font:
    500 9px/12px 'Pretendard Medium',
    sans-serif;
  opacity: 0.75;
  pointer-events: none;
}
