<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ringwell</title>
    <style>
      :root {
        --css-interop-darkMode: media;
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither focus rings around text fields nor scroll bars. */
      input,
      textarea,
      :focus:not(:focus-visible) {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
