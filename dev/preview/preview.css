/* In a desktop window the app keeps a phone's width. Containment confines fixed-position dialogs to it. */
@media (min-width: 600px) {
  html {
    background: #21202b;
  }

  html > body {
    width: 390px;
    margin: 0 auto;
    background: white;
    contain: paint;
  }
}

/* React Native mirrors `textAlign: 'left'` in a right-to-left layout. */
html[dir='rtl'] .text-left {
  text-align: right;
}

/* The app draws its own focus border. */
input,
textarea {
  outline: none;
}

/* A phone's switch is larger than react-native-web's, and keeps `thumbColor` while it is on. */
div:has(> input[role='switch']) {
  zoom: 1.25;
}

div:has(+ input[role='switch']) {
  background-color: white !important;
  scale: 0.8;
}

div:has(+ div + input[role='switch']) {
  height: 100%;
}
