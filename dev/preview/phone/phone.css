:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --status-bar-padding: 32px;
  --status-bar-font-size: 15px;
}

/* A phone with a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --status-bar-padding: 8px;
    --status-bar-font-size: 12px;
  }

  .home-bar {
    display: none;
  }
}

/*
 * SafeAreaProvider reads the insets from an element padded with env(safe-area-inset-*).
 * A page cannot set those variables, so this rule sets the padding that they would give.
 */
[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0f1923;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 var(--status-bar-padding);
  color: #fff;
  font: var(--status-bar-font-size) 'Inter-SemiBold';
}

/* Generated content stays out of text queries in tests. */
.status-bar-clock::before {
  content: '9:41';
}

.status-bar .icon {
  margin-left: 4px;
  font-size: 1.1em;
}

.home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #e6e6e6;
  mix-blend-mode: difference;
}

.viewfinder {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  overflow: hidden;
  object-fit: cover;
  background: linear-gradient(160deg, #4a4c50, #1d2733);
}

.viewfinder[data-torch='true'] {
  filter: brightness(1.2);
}

.paper {
  position: absolute;
  top: 48.5%;
  left: 50%;
  display: grid;
  grid-template-rows: 1fr auto 1fr;
  justify-items: center;
  gap: 24px;
  box-sizing: border-box;
  width: 84%;
  height: min(380px, 56vh);
  padding: 26px 28px;
  background: #e4e3de;
  color: #1f2022;
  box-shadow: 0 12px 40px #0008;
  transform: translate(-50%, -50%) rotate(-5deg);
}

.paper .qr-code {
  width: min(184px, 24vh);
}

.paper-heading,
.paper-lines {
  width: 100%;
  background: repeating-linear-gradient(#d3d2cc 0 6px, transparent 6px 18px);
}

.paper-heading {
  justify-self: start;
  width: 55%;
}
