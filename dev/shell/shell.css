.shell {
  --card: light-dark(#ffffff, #1f1a3d);
  --text: light-dark(#191535, #f4f2ff);
  --muted-text: light-dark(#5a5f73, #b0accb);
  --accent: light-dark(#5b2fd1, #bda6ff);
  --accent-tint: light-dark(#ece5ff, #33266b);

  color-scheme: light dark;
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 5vw, 72px);
  height: 100vh;
  padding: 0 24px;
  background:
    radial-gradient(60% 70% at 15% 10%, light-dark(#ddd1ff, #2a1d66), transparent),
    radial-gradient(50% 60% at 90% 95%, light-dark(#ffe2ee, #3a1630), transparent),
    light-dark(#f1effc, #0c091c);
  color: var(--text);
  font:
    13px / 1.45 Inter_400Regular,
    sans-serif;
}

.phone-frame {
  position: relative;
  flex: none;
  padding: 11px;
  border-radius: 58px;
  background: #0b0918;
  box-shadow:
    0 0 0 2px #57517a,
    0 32px 64px -16px rgb(40 20 110 / 45%);

  iframe {
    display: block;
    width: 390px;
    height: min(844px, 100vh - 56px);
    border: 0;
    border-radius: 47px;
    background: var(--card);
  }

  /* The camera cutout and the home indicator, each within a safe-area inset. */
  &::before,
  &::after {
    content: "";
    position: absolute;
    left: 50%;
    translate: -50%;
    border-radius: 20px;
    pointer-events: none;
  }

  &::before {
    top: 21px;
    width: 108px;
    height: 30px;
    background: #000000;
  }

  &::after {
    bottom: 19px;
    width: 134px;
    height: 5px;
    background: var(--text);
  }
}
