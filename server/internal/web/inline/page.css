* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
[role='status']:empty,
#conversation:not(:has(*)) {
  display: none !important;
}
html {
  scroll-padding-bottom: 96px;
}
body {
  min-height: 100vh;
  display: flex;
  flex-direction: column;
  max-width: 480px;
  margin: auto;
  padding-bottom: 88px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 26px;
  line-height: 1.2;
}
h2,
.long-name h1 {
  font-size: 18px;
}
.long-name .lost b {
  font-size: 14px;
}
:focus-visible {
  outline: 2px solid var(--primary);
}
a {
  color: var(--primary);
}
small,
dt,
.muted {
  color: var(--text-secondary);
}
svg {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.stack {
  display: grid;
  gap: 12px;
}
.content {
  padding: 16px;
}
.center {
  text-align: center;
}
.text {
  white-space: pre-wrap;
}
.row {
  display: flex;
  gap: 12px;
  align-items: center;
}
.lost {
  padding: 12px 16px;
  background: var(--lost);
  color: var(--on-lost);
  font-size: 14px;
}
.lost b {
  display: block;
  font-size: 18px;
}

/* The height leaves room for the name and all four actions on the first screen. */
.hero {
  display: block;
  width: 100%;
  height: 30vh;
  height: clamp(110px, 100svh - 490px, 280px);
  object-fit: cover;
  object-position: 50% 35%;
  background: var(--primary-container);
}
.art {
  padding: clamp(8px, 25svh - 140px, 64px);
  object-fit: contain;
  background:
    radial-gradient(circle, var(--ring) 90px, transparent 91px),
    radial-gradient(circle, var(--ring) 135px, transparent 136px) var(--other);
}
.dog {
  background-color: var(--dog);
}
.cat {
  background-color: var(--cat);
}
.bird {
  background-color: var(--bird);
}
.rabbit {
  background-color: var(--rabbit);
}
.brand {
  padding: 16px;
  background: var(--surface);
  color: var(--text);
  font-size: 20px;
  font-weight: 700;
  text-decoration: none;
}
.emblem {
  display: grid;
  place-items: center;
  width: 96px;
  height: 96px;
  margin: 16px auto 4px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
}
.emblem svg {
  width: 44px;
  height: 44px;
}
.note {
  padding: 12px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 15px;
}
.warning {
  background: var(--warning-container);
  color: var(--warning);
}
.success {
  background: var(--success-container);
  color: var(--success);
}
.error {
  color: var(--danger);
  font-size: 15px;
}
.button {
  display: flex;
  flex: auto;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 4px 12px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.button:active,
.button:disabled {
  opacity: 0.7;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 6px var(--shadow);
}
.list {
  padding-block: 0;
}
.list > * {
  display: flex;
  gap: 16px;
  justify-content: space-between;
  padding: 12px 0;
  text-decoration: none;
}
.list > * + * {
  border-top: 1px solid var(--border);
}
dt {
  flex: none;
}
dd {
  font-weight: 600;
  text-align: right;
}
.bar {
  position: fixed;
  inset: auto 0 0;
  max-width: 480px;
  margin: auto;
  padding: 12px 16px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}
.bar .button {
  min-width: 35%;
}
label {
  font-size: 14px;
  font-weight: 600;
}
input,
textarea {
  display: block;
  width: 100%;
  min-height: 50px;
  padding: 12px 16px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: vertical;
}
[aria-invalid] {
  border-color: var(--danger);
}

/* A sheet opens through :target, so it needs no script. */
.sheet {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: none;
  overflow: auto;
  background: var(--scrim);
}
.sheet:target,
.sheet.open {
  display: flex;
}
.sheet form {
  width: 480px;
  margin: auto auto 0;
  border-radius: 16px 16px 0 0;
  background: var(--surface);
}
.sheet h2 {
  flex: 1;
}
.sheet .row a,
nav a {
  padding: 13px 6px;
}
.bubble {
  justify-self: start;
  max-width: 85%;
  padding: 10px 14px;
}
.bubble.primary {
  justify-self: end;
  background: var(--primary);
}
.bubble.primary small {
  color: inherit;
}
nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: auto;
  font-size: 13px;
}
[aria-current] {
  color: var(--text);
  text-decoration: none;
}
.number {
  font-size: min(24px, 6vw);
  font-weight: 700;
  user-select: all;
}
@media (max-height: 640px) {
  .flags {
    order: 1;
  }
  .emblem {
    display: none;
  }
}
@media (scripting: none) {
  .scripted {
    display: none;
  }
}
