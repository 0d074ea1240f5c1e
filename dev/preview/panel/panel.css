:root {
  --background: #e7eaf2;
  --surface: #fff;
  --surface-variant: #f0f2f6;
  --text: #0f1923;
  --text-secondary: #4b5563;
  --divider: #dfe4ee;
  --primary: #e31e24;
  --primary-text: #b91219;
  --primary-container: #fff3f3;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    13px/1.4 'Inter-Regular',
    sans-serif;
}

h1,
h2 {
  font-family: 'Inter-Bold';
}

b,
h3,
th,
button,
.badge {
  font-family: 'Inter-SemiBold';
}

small {
  color: var(--text-secondary);
  font: 12px/1.4 'Inter-Regular';
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font-size: inherit;
  cursor: pointer;
}

/* Page */

.page {
  display: flex;
  align-items: flex-start;
  gap: 28px;
  max-width: 1560px;
  margin: 0 auto;
  padding: 20px 28px;
}

.phone {
  position: sticky;
  top: 20px;
  flex: none;
}

.phone-body {
  width: max-content;
  background: #05080c;
  box-shadow:
    0 0 0 1.5px #59636f,
    0 18px 40px #0f192340;
  transform-origin: top left;
}

.phone iframe {
  display: block;
  border: 0;
}

.panel,
.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.panel {
  flex: 1;
  container-type: inline-size;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

@container (min-width: 780px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 324px;
  }
}

@media (max-width: 820px) {
  .page {
    flex-direction: column;
    align-items: stretch;
    padding: 20px 8px;
  }

  .phone {
    position: static;
    align-self: center;
  }
}

/* Header */

.panel-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--text);
  color: #c5d0de;
}

.panel-header h1 {
  color: #fff;
  font-size: 18px;
  line-height: 1.25;
}

.panel-header nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-left: auto;
}

.panel-header button {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 36px;
  padding: 0 12px;
  border-radius: 10px;
  background: #22303f;
  color: #fff;
}

.panel-header button:hover {
  background: #33465b;
}

.logo,
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
}

.logo {
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--primary);
  color: #fff;
  font-size: 19px;
}

/* Cards and controls */

.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 8px #0f19230f;
}

.card > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.card h2 {
  margin-right: auto;
  font-size: 15px;
}

.card pre {
  max-height: 220px;
  padding: 10px;
  overflow: auto;
  border-radius: 10px;
  background: var(--surface-variant);
  font: inherit;
  white-space: pre-wrap;
}

.icon-tile {
  width: 28px;
  height: 28px;
  border-radius: 9px;
  background: var(--primary-container);
  color: var(--primary-text);
}

.link {
  color: var(--primary-text);
}

.field {
  display: grid;
  grid-template-columns: 92px 1fr;
  align-items: center;
  color: var(--text-secondary);
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: var(--surface-variant);
  color: var(--text-secondary);
  font-size: 12px;
}

.segments button {
  flex: 1;
  height: 26px;
  border-radius: 7px;
}

.segments [aria-pressed='true'] {
  background: var(--surface);
  color: var(--text);
  box-shadow: 0 1px 3px #0f192329;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 5px;
  font-size: 12px;
}

.chips h3 {
  width: 100%;
  font-size: inherit;
}

.chips button {
  height: 26px;
  padding: 0 9px;
  border: 1px solid var(--divider);
  border-radius: 13px;
  color: var(--text-secondary);
  font-family: 'Inter-Regular';
}

.chips button:hover {
  border-color: var(--primary);
}

.chips button[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}

.badge {
  padding: 2px 8px;
  border-radius: 10px;
  background: #eef1f4;
  color: #5c6873;
  font-size: 12px;

  &[data-tone='blue'] {
    background: #e3edf9;
    color: #28609b;
  }

  &[data-tone='teal'] {
    background: #ccfbf1;
    color: #0f766e;
  }

  &[data-tone='amber'] {
    background: #fff4d6;
    color: #8a5200;
  }

  &[data-tone='violet'] {
    background: #f3f0ff;
    color: #6d28d9;
  }

  &[data-tone='green'] {
    background: #e3f5e9;
    color: #166534;
  }

  &[data-tone='red'] {
    background: #fdecea;
    color: #c62828;
  }
}

/* Guide */

.guide {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 8px 20px;
  padding: 0;
}

.guide li {
  display: flex;
  gap: 10px;
  counter-increment: step;
}

.guide li::before {
  content: counter(step);
  flex: none;
  width: 22px;
  height: 22px;
  margin-left: 3px;
  border-radius: 50%;
  background: var(--text);
  color: #fff;
  font: 12px/22px 'Inter-Bold';
  text-align: center;
}

/* Sample codes */

.codes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(132px, 1fr));
  gap: 8px;
  padding: 0;
}

.codes li {
  display: flex;
  flex-direction: column;
  border: 1px solid var(--divider);
  border-radius: 12px;
}

.codes li:has(.code:enabled:hover) {
  border-color: var(--primary);
  box-shadow: 0 0 0 3px var(--primary-container);
}

.code {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 8px 8px 2px 10px;
  text-align: left;
}

.code .qr-code {
  width: 76px;
  margin: 0 0 4px -3px;
}

.code:disabled {
  cursor: not-allowed;
}

.code:disabled .qr-code {
  opacity: 0.2;
}

.codes footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 4px 4px 8px;
}

.codes footer button {
  width: 28px;
  height: 28px;
  border-radius: 8px;
  color: var(--text-secondary);
  font-size: 12px;
}

/* Test logins */

.logins {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  text-align: left;
}

.logins th {
  color: var(--text-secondary);
  font-size: 12px;
}

.logins td {
  padding: 6px 8px 0 0;
}

.logins small {
  display: block;
}

.logins button {
  max-width: 100%;
  padding: 4px 8px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--surface-variant);
  font-family: 'Inter-Regular';
  font-size: 12px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

:is(.logins, .codes footer) button:hover {
  background: var(--divider);
}

:is(.logins, .codes footer) button[aria-pressed='true'] {
  background: #e3f5e9;
  color: #166534;
}
