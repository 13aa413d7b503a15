.camera {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: radial-gradient(#56606e, #1f2937);
}
.camera[data-torch='true'] {
  background: radial-gradient(#c7ccd4, #374151);
}
.camera input {
  position: absolute;
  inset: auto 0 0;
  z-index: 1;
  padding: 6px 12px;
  border: 0;
  background: #1f2937;
  color: #fff;
  font: 12px Inter-Medium;
}
.camera input::placeholder {
  color: #d1d5db;
}
.camera figure:not(:empty) {
  margin: 0;
  padding: 4px 16px;
  border: 3px solid #111;
  border-radius: 10px;
  background: #fff;
  font-family: Inter-Bold;
  text-align: center;
}
/* Drawn, not written, so that a test looking for a plate finds only the app's. */
.camera figure div::before {
  content: attr(data-text);
}
.camera .bars {
  margin-top: 8px;
  padding-top: 52px;
  background: repeating-linear-gradient(90deg, #111 0 2px, #fff 0 4px, #111 0 8px, #fff 0 11px) 0 0 / 100% 48px
    no-repeat;
}
