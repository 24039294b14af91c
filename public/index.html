<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1e293b" />
    <title>Estimates</title>
    <link rel="manifest" href="./manifest.json" />
    <link rel="icon" href="./favicon.png" />
    <link rel="apple-touch-icon" href="./icon-maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* The defaults of a Box and of Words, which any other style overrides. */
      :where(.box, .words) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
      }
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
        position: relative;
        list-style: none;
      }
      :where(.words) {
        display: inline;
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.words .words) {
        font: inherit;
        text-align: inherit;
        white-space: inherit;
      }
      :where(.one-line, .some-lines) {
        max-width: 100%;
        text-overflow: ellipsis;
      }
      :where(.one-line) {
        overflow: hidden;
        white-space: nowrap;
        overflow-wrap: normal;
      }
      :where(.some-lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        overflow: clip;
      }
      /* `strict` tells the browser that nothing inside can move anything outside. */
      .scroller {
        display: flex;
        flex: 1;
        flex-direction: column;
        overflow: hidden auto;
        contain: strict;
      }
      .screen {
        position: absolute;
        inset: 0;
        display: flex;
        flex-direction: column;
        contain: strict;
      }
      /* A covered screen keeps its layout and its place in a list, and costs nothing meanwhile. */
      .screen[aria-hidden='true'] {
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        .screen[aria-hidden='true'] {
          visibility: hidden;
        }
      }
      /* Hover and focus are drawn over a control, in colours that show on every ground. */
      [role][tabindex='0']:not([role='rowgroup'])::after {
        content: '';
        position: absolute;
        inset: 0;
        border-radius: inherit;
        pointer-events: none;
        display: none;
      }
      @media (hover: hover) {
        [role][tabindex='0']:not([role='rowgroup']):hover::after {
          display: block;
          background: #7c8ba126;
        }
      }
      [role][tabindex='0']:not([role='rowgroup']):focus-visible::after {
        display: block;
        box-shadow:
          inset 0 0 0 3px #2563eb,
          inset 0 0 0 5px #fff;
      }
      /* A high-contrast mode drops the shadow and colours this. */
      [role][tabindex='0']:not([role='rowgroup']):focus-visible,
      h1:focus-visible {
        outline: 2px solid transparent;
        outline-offset: -2px;
      }
      #root:empty {
        background: #1e293b;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
