/* In a desktop window the app keeps a phone's width. The transform confines fixed-position dialogs to it. */
@media (min-width: 600px) {
  html {
    background: #21202b;
  }

  html > body {
    width: 390px;
    margin: 0 auto;
    background: white;
    transform: translateZ(0);
  }
}
