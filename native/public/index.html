<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Two rings, so that one shows on any fill. */
      :focus-visible {
        outline: 2px solid var(--ink) !important;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px var(--card);
      }
      /* A child with its own fill would cover them. */
      :is(a, [role='radio'], [role='checkbox']):focus-visible::after {
        content: '';
        position: absolute;
        inset: 0;
        border-radius: inherit;
        outline: inherit;
        outline-offset: inherit;
        box-shadow: inherit;
      }
      [tabindex='-1']:focus-visible {
        outline: none !important;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript
      >This app needs JavaScript.
      <a href="/plain">Read about elections and how to vote without it.</a></noscript
    >
    <div id="root"></div>
  </body>
</html>
