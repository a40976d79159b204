.panel {
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  flex: 0 1 620px;
  max-height: 100vh;
  padding: 24px 0;
  overflow-y: auto;
  scrollbar-width: thin;

  h1,
  h2,
  p,
  ul {
    margin: 0;
    padding: 0;
  }

  h1,
  h2,
  kbd,
  .clock {
    font:
      15px PlusJakartaSans_800ExtraBold,
      sans-serif;
  }

  h1 {
    font-size: 30px;
  }

  hgroup {
    padding: 0 18px 6px;
  }

  p,
  li time {
    color: var(--muted-text);
  }

  kbd {
    margin-left: 6px;
    color: var(--text);
    letter-spacing: 3px;
  }

  .clock {
    color: var(--accent);
    font-size: 20px;
  }

  section {
    display: grid;
    gap: 10px;
    padding: 14px 18px 16px;
    border-radius: 20px;
    background: var(--card);
  }

  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
  }

  ul:empty {
    display: none;
  }

  li {
    display: grid;
    grid-template-columns: 136px 1fr;
    padding: 3px 0;
  }

  button {
    border: 0;
    font:
      13px Inter_600SemiBold,
      sans-serif;
    cursor: pointer;
  }

  .button-row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;

    button {
      padding: 8px 12px;
      border-radius: 16px;
      background: var(--accent-tint);
      color: var(--accent);
    }

    button:hover {
      box-shadow: inset 0 0 0 1.5px var(--accent);
    }

    button:active,
    button[aria-pressed="true"] {
      background: var(--accent);
      color: var(--card);
    }
  }

  [role="switch"] {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 0;
    background: none;
    color: inherit;

    &::after {
      content: "";
      width: 42px;
      height: 24px;
      border-radius: 12px;
      background: radial-gradient(circle at 12px, var(--card) 9px, var(--muted-text) 10px);
    }

    &[aria-checked="true"]::after {
      background: radial-gradient(circle at 30px, var(--card) 9px, var(--accent) 10px);
    }
  }
}
