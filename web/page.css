@import 'pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css';

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

:where(:focus-visible) {
  outline: 2px solid var(--color-brandText);
  outline-offset: 1px;
}
