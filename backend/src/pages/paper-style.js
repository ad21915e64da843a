import { html } from './html.js';

/** Black on white in either theme, and sized to fit one sheet of A4 or US Letter. */
export const PAPER_STYLE = html`<style>
  @page {
    margin: 14mm;
  }
  html main {
    max-width: 50rem;
  }
  .paper {
    background: #fff;
    color: #10221a;
    border-radius: 8px;
    padding: min(5vw, 40px);
    --soft: #44524a;
    --line: #cfd9d3;
    --link: #004225;
  }
  .paper h1 {
    margin: 4px 0;
  }
  .paper h2 {
    font-size: 1em;
    margin: 14px 0 0;
  }
  .paper p {
    margin: 8px 0;
  }
  .paper td,
  .paper th {
    vertical-align: top;
    padding: 5px 4px;
  }
  .paper th {
    width: 28%;
  }
  .paper th small {
    display: block;
    font-weight: 400;
  }
  .overline {
    font-weight: 700;
    color: #004225;
  }
  .head {
    display: flex;
    gap: 16px;
    justify-content: space-between;
    align-items: start;
    border-bottom: 3px solid #004225;
    padding-bottom: 8px;
  }
  .code {
    flex: none;
    width: 28mm;
  }
  .code svg {
    display: block;
  }
  .row {
    display: flex;
    gap: 8px;
    margin: 12px 0;
  }
  .row > * {
    flex: 1;
    min-width: 0;
  }
  .row img {
    height: 36mm;
    max-width: 60mm;
    object-fit: cover;
    border-radius: 4px;
  }
  .figures {
    flex-wrap: wrap;
  }
  .figures div {
    min-width: 6rem;
    border: 1px solid var(--line);
    border-radius: 6px;
    padding: 6px 10px;
  }
  .figures b {
    display: block;
    font-size: 1.5em;
    line-height: 1.2;
  }
  .poster {
    text-align: center;
  }
  .poster h1 {
    font-size: min(8vw, 28pt);
    line-height: 1.15;
    margin: 12px 0;
  }
  .poster img {
    width: 100%;
    height: 55mm;
    object-fit: cover;
  }
  .poster .code {
    width: 70mm;
    max-width: 100%;
    margin: auto;
  }
  .large {
    font-size: min(5.5vw, 20pt);
    font-weight: 700;
  }
  @media print {
    html:root {
      color-scheme: light;
      --tall-lines: 1.45;
    }
    html body {
      background: none;
      font-size: 9.5pt;
      line-height: 1.35;
    }
    html main,
    .paper {
      max-width: none;
      padding: 0;
    }
    .dense {
      font-size: 8pt;
      line-height: 1.25;
    }
    .dense h1 {
      font-size: 14pt;
    }
    .dense .row img {
      height: 24mm;
    }
    nav,
    nav.languages {
      display: none;
    }
  }
</style>`;
