.actions {
  position: fixed;
  inset: auto 0 0;
  z-index: 2;
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 240px));
  justify-content: center;
  gap: 8px;
  padding: 12px 16px;
  border-top: var(--border);
  background: #fff;
}
#cart-button {
  grid-column: span 2;
}
.call {
  min-height: 48px;
  padding: 4px 8px;
}
.call:enabled span:last-of-type,
.call:disabled span:first-of-type {
  display: none;
}
#toast:not(:empty) {
  position: fixed;
  inset: 16px 16px auto;
  z-index: 3;
  max-width: 480px;
  margin: auto;
  padding: 16px 20px;
  border-radius: 24px;
  background: var(--primary);
  color: #fff;
}
dialog {
  width: 100%;
  max-width: 520px;
  max-height: none;
  margin: auto auto 0;
  border: 0;
  border-radius: 24px 24px 0 0;
  color: inherit;
}
dialog::backdrop {
  background: #0006;
}
dialog > * {
  display: flex;
  flex-direction: column;
  max-height: 85vh;
}
dialog header {
  display: flex;
  align-items: center;
  padding: 12px 12px 8px 56px;
}
dialog h2 {
  flex: 1;
  text-align: center;
}
dialog header button,
.stepper button {
  flex: none;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  font-size: 1.25rem;
}
dialog footer {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  padding: 12px 16px 16px;
  border-top: var(--border);
}
dialog .primary {
  flex: 1 0 50%;
}
.sheet-body {
  display: grid;
  gap: 16px;
  padding: 0 16px 16px;
  overflow-y: auto;
  overscroll-behavior: contain;
}
.sheet-body img {
  width: 100%;
  height: 200px;
}
fieldset {
  border: 0;
}
fieldset label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  border-bottom: var(--border);
}
fieldset span {
  flex: 1;
}
.field {
  display: grid;
  gap: 6px;
}
.stepper {
  display: flex;
  align-items: center;
  border: var(--border);
  border-radius: 28px;
}
.stepper input {
  width: 1.75em;
  font-weight: 600;
  text-align: center;
  appearance: textfield;
  pointer-events: none;
}
.stepper ::-webkit-inner-spin-button {
  display: none;
}
.cart li {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 8px;
}
.cart li + li {
  padding-top: 16px;
  border-top: var(--border);
}
.cart [name="note"] {
  grid-column: span 2;
  min-height: 44px;
}
#subtotal {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  width: 100%;
}
#subtotal b {
  flex: none;
  font-size: 1.5rem;
}
@media (min-width: 768px) {
  dialog {
    margin: auto;
    border-radius: 24px;
  }
}
