<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Lamplit</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Literata-Regular;
        src: url(/assets/assets/fonts/Literata-Regular.ttf);
      }
      @font-face {
        font-family: Literata-Regular;
        font-weight: 700;
        src: url(/assets/assets/fonts/Literata-Bold.ttf);
      }
      @font-face {
        font-family: Literata-Regular;
        font-style: italic;
        src: url(/assets/assets/fonts/Literata-Italic.ttf);
      }
      @font-face {
        font-family: Literata-Regular;
        font-style: italic;
        font-weight: 700;
        src: url(/assets/assets/fonts/Literata-BoldItalic.ttf);
      }
      @font-face {
        font-family: Literata-Italic;
        src: url(/assets/assets/fonts/Literata-Italic.ttf);
      }
      @font-face {
        font-family: Literata-SemiBold;
        src: url(/assets/assets/fonts/Literata-SemiBold.ttf);
      }
      @font-face {
        font-family: MaterialIcons-Regular;
        src: url(/assets/node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      @media (min-width: 900px) {
        body {
          background: #e3e5e4;
          display: grid;
          place-content: center;
        }
        #root {
          border-radius: 28px;
          height: min(844px, 100vh);
          width: 390px;
        }
      }
      #loading:not([hidden]) {
        color: #50625f;
        display: grid;
        font: 16px system-ui;
        inset: 0;
        place-content: center;
        position: fixed;
        text-align: center;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="loading">
      Loading Lamplit…<br />The first bundle can take a minute.
    </div>
    <script defer src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
