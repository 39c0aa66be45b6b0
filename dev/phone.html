<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>MicWarden</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      * {
        scrollbar-width: none;
      }
      input:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./browserEntry.tsx"></script>
  </body>
</html>
