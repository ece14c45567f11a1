<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1c1c1e" media="(prefers-color-scheme: dark)" />
    <title>GTD Organizer</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f5f5f5, #000000);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* What react-native-web's View and Text begin with, for components/light. Any style outweighs it. */
      :where(.box, .text) {
        position: relative;
        box-sizing: border-box;
        border: 0 solid black;
      }
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
        z-index: 0;
      }
      :where(.scroller) {
        flex: 1 1 auto;
        overflow: hidden auto;
      }
      :where(.pressable) {
        margin: 0;
        padding: 0;
        align-items: stretch;
        background-color: transparent;
        text-decoration: none;
        cursor: pointer;
        touch-action: manipulation;
      }
      .pressable:active:not(:disabled) {
        opacity: 0.6;
      }
      :where(.pressable:disabled) {
        cursor: auto;
      }
      :where(.text) {
        display: inline;
        font: 14px system-ui;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.one-line, .clamped) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
      }
      :where(.one-line) {
        white-space: nowrap;
        overflow-wrap: normal;
      }
      :where(.clamped) {
        display: -webkit-box;
        overflow: clip;
        -webkit-box-orient: vertical;
      }
      :where(.unselectable) {
        -webkit-user-select: none;
        user-select: none;
      }
      :focus-visible,
      [data-card]:has([data-row]:focus-visible) {
        outline: 2px solid light-dark(#0060c9, #52a6ff) !important;
        outline-offset: -2px;
      }
      /* A row takes the ring whole, like the tint below. */
      [data-card] [data-row]:focus-visible {
        outline: none !important;
      }
      /* Sideways is the row's swipe, and no scroll of the browser's. */
      [data-swipes] {
        touch-action: pan-y pinch-zoom;
        user-select: none;
      }
      [data-dragging] > :not([data-lifted]) {
        transition: transform 120ms;
      }
      [data-lifted] {
        z-index: 1;
      }
      @media (prefers-reduced-motion) {
        * {
          transition: none !important;
        }
      }
      textarea {
        field-sizing: content;
      }
      @media (hover: hover) {
        :is(button, [data-card]):not([aria-disabled='true']):hover {
          background-image: linear-gradient(#8080801a, #8080801a);
        }
        /* A row is tinted whole, so its main button adds no tint of its own. */
        [data-card] button[data-row]:hover {
          background-image: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>GTD Organizer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
