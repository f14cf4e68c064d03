<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Toolroll</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #3d452c;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        box-shadow: 0 0 0 100vw #0d0f08;
      }
      textarea {
        field-sizing: content;
      }
      dialog {
        width: 240px;
        padding: 20px;
        border: 0;
        border-radius: 20px;
        font:
          15px/1.35 -apple-system,
          Inter,
          Roboto,
          sans-serif;
        overflow-wrap: anywhere;
      }
      dialog::backdrop {
        background: rgb(0 0 0 / 45%);
      }
      dialog h2 {
        margin: 0;
        font-size: 18px;
      }
      dialog form {
        display: flex;
        justify-content: flex-end;
      }
      dialog button {
        min-height: 44px;
        padding: 0 10px;
        border: 0;
        background: none;
        color: #1d3263;
        font: inherit;
        font-weight: 700;
      }
      dialog button[value='confirm'] {
        color: #b3261a;
      }
      input[type='date'] {
        min-height: 44px;
        margin: 16px;
        border: 0;
        background: none;
        font:
          20px -apple-system,
          Inter,
          Roboto,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
