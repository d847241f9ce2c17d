.workbench {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  min-width: 0;
  padding-inline: 24px;
  background: var(--sunken);
  color: var(--ink);
  font:
    15px/22px Mukta_400Regular,
    sans-serif;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid #0b0c1a;
    border-radius: 28px;
    background: var(--ground);
  }
  aside {
    display: grid;
    flex: 0 1 700px;
    gap: 20px;
    box-sizing: border-box;
    max-height: 100vh;
    padding: 24px 4px;
    overflow-y: auto;
  }
  section {
    display: grid;
    min-width: 0;
    gap: 6px;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font:
      23px/34px Eczar_600SemiBold,
      serif;
  }
  h2,
  b,
  th {
    font: inherit;
    font-family: Mukta_600SemiBold, sans-serif;
    text-align: left;
  }
  p {
    color: var(--inkSoft);
    white-space: pre-line;
  }
  a {
    color: var(--accent);
  }
  mark,
  [role='alert'] {
    padding: 2px 8px;
    border-radius: 6px;
    background: var(--warnSoft);
    color: var(--warn);
  }
  code {
    font-size: 13px;
    user-select: all;
  }
  table {
    width: 100%;
    border-spacing: 0;
    white-space: nowrap;
  }
  td {
    padding-left: 12px;
  }
  input {
    margin: 0;
    accent-color: var(--accent);
  }
  label,
  button {
    display: flex;
    gap: 8px;
    align-items: center;
    padding: 8px 12px;
    border: 1px solid var(--outline);
    border-radius: 6px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  label:has(:checked),
  button:active {
    border-color: var(--accent);
    background: var(--accentSoft);
  }
  .choices {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  .records {
    display: grid;
    gap: 12px;
    max-height: 160px;
    padding: 8px 12px;
    overflow: auto;
    border: 1px solid var(--line);
    border-radius: 10px;
    background: var(--surface);
  }
}
