<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #121212;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* A phone has no scroll bars, and the app's fields draw their own focus border. */
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* Focusing a field in a sheet that is still sliding in would scroll the sheet's container. */
      [role='dialog'] > div {
        overflow: clip !important;
      }
      /* The drag list relies on measureLayout ignoring the scroll offset, as it does on a phone.
         A browser subtracts the offset of a positioned or transformed scroll view. */
      [data-testid='editable-list'] {
        position: static !important;
        transform: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
