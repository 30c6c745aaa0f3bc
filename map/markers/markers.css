.marker {
  --shadow: 0 1px 4px rgb(10 15 22 / 35%);
  --callout-offset: 18px;
  width: 0;
  height: 0;
  pointer-events: none;
}

.symbol {
  position: absolute;
  box-sizing: border-box;
  width: var(--symbol-size);
  height: var(--symbol-size);
  border: 2px solid white;
  border-radius: 50%;
  background: var(--marker-color) center / 15px no-repeat;
  box-shadow: var(--shadow);
  transform: translate(-50%, -50%);
}

.callout {
  position: absolute;
  bottom: var(--callout-offset);
  max-width: 200px;
  padding: 4px 8px;
  border: 1px solid var(--color-outline);
  border-radius: 8px;
  background: var(--color-card);
  box-shadow: var(--shadow);
  color: var(--color-foreground);
  font-size: 12px;
  transform: translateX(-50%);
}

.callout,
.driver-name {
  overflow: hidden;
  font-family: 'Pretendard Bold', sans-serif;
  font-weight: 700;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.callout:empty,
.driver-progress:empty {
  display: none;
}

[data-kind='stop'] {
  --callout-offset: 22px;
  z-index: 4;
}

[data-kind='depot'] .symbol {
  --symbol-size: 28px;
  --marker-color: #16212e;
  border-radius: 9px;
  background-image: url('../icons/warehouse.svg');
}

[data-kind='trackStart'] .symbol {
  --symbol-size: 20px;
  --marker-color: var(--color-successSolid);
  background-image: radial-gradient(circle, white 3px, transparent 3.5px);
}

[data-kind='trackEnd'] .symbol {
  --symbol-size: 28px;
  --marker-color: var(--color-errorSolid);
  background-image: url('../icons/flag.svg');
  background-size: 13px;
}

[data-kind='pin'] {
  --callout-offset: 48px;
}

[data-kind='pin'] .symbol,
[data-mode='pick'] .center-pin {
  width: 34px;
  height: 44px;
  border: 0;
  border-radius: 0;
  background: url('../icons/pin.svg');
  box-shadow: none;
  filter: drop-shadow(0 2px 2px rgb(10 15 22 / 35%));
  transform: translate(-50%, -100%);
}

.center-pin {
  position: absolute;
  top: 50%;
  left: 50%;
  pointer-events: none;
}

[data-kind='ownPosition'] {
  --marker-color: #16212e;
  --halo-color: var(--color-foreground);
  --symbol-size: 16px;
  z-index: 1;
}

[data-kind='driver'] {
  --halo-color: var(--marker-color);
  --symbol-size: 14px;
  z-index: 2;
}

[data-kind='ownPosition']::before,
[data-kind='driver']::before {
  content: '';
  position: absolute;
  inset: -15px;
  border-radius: 50%;
  background: var(--halo-color);
  opacity: 0.24;
}

/* The button covers the label and the dot, whose centre is 15 px above its bottom edge. */
.driver-button {
  position: absolute;
  bottom: -15px;
  margin: 0;
  padding: 0 0 26px;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
  pointer-events: auto;
  transform: translateX(-50%);
}

.driver-button:active {
  opacity: 0.8;
}

.driver-button .symbol {
  top: calc(100% - 15px);
  left: 50%;
  border-width: 3px;
}

[data-label-side='below'] .driver-button {
  top: -15px;
  bottom: auto;
  padding: 26px 0 0;
}

[data-label-side='below'] .symbol {
  top: 15px;
}

.driver-label {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 5px 10px 5px 9px;
  border: 2px solid white;
  border-radius: 999px;
  background: var(--marker-color);
  box-shadow: var(--shadow);
  color: white;
  font-size: 13px;
  white-space: nowrap;
}

.driver-label::before {
  content: '';
  width: 16px;
  height: 16px;
  background: url('../icons/truck.svg');
}

.driver-name {
  max-width: 96px;
}

.marker:is(.selected, :hover, :focus-within) {
  z-index: 3;
}

.selected .driver-label {
  box-shadow:
    0 0 0 2px var(--marker-color),
    0 3px 8px rgb(10 15 22 / 45%);
}

/* A label without room appears on hover or focus, and screen readers still read it. */
[data-label-side='none']:not(:hover, :focus-within) {
  z-index: 1;
}

[data-label-side='none']:not(:hover, :focus-within) .driver-label {
  opacity: 0;
}

[data-label-side='none'] .driver-button {
  pointer-events: none;
}

[data-label-side='none'] .symbol::after {
  content: '';
  position: absolute;
  inset: -18px;
  pointer-events: auto;
}
