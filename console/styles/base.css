/* Colours are the app's: main.js turns each token into a custom property. */

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
  accent-color: var(--fill);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px / 1.5 'Pretendard Variable',
    sans-serif;
  font-variant-numeric: tabular-nums;
  word-break: keep-all;
  overflow-wrap: break-word;
}

h1,
h2,
p {
  margin: 0;
}

h1,
.figure {
  font-size: 22px;
  font-weight: 800;
  line-height: 1.3;
}

h2 {
  font-size: 16px;
}

a {
  color: var(--link);
  font-weight: 600;
}

small {
  font-size: 12px;
}

small,
.soft {
  color: var(--soft);
}

code {
  font-weight: 700;
  white-space: nowrap;
}

:focus-visible {
  outline: 2px solid var(--glow);
  outline-offset: 1px;
}

.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 1.2em / 1.25 Ionicons;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.info {
  background: var(--wash);
  color: var(--link);
}

.safe {
  background: var(--safeWash);
  color: var(--safe);
}

.caution {
  background: var(--cautionWash);
  color: var(--caution);
}

.danger {
  background: var(--dangerWash);
  color: var(--danger);
}

.fault {
  color: var(--danger);
}

.tag {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 8px;
  border-radius: 8px;
  font-size: 12px;
  font-weight: 600;
}

.whole {
  white-space: nowrap;
}

details {
  color: var(--soft);
  font-size: 12px;
}

summary {
  padding: 4px 0;
  color: var(--link);
  font-weight: 600;
  cursor: pointer;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 8px;

  > div {
    min-width: 0;
    overflow-wrap: anywhere;
  }
}
