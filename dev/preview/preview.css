/* On a phone, text aligned `left` sits at the start of the layout, whatever its own direction. */
html .text-left {
  text-align: -webkit-match-parent;
}

html button {
  text-align: start;
}

html input,
html textarea {
  outline: none;
}

/* On a phone, a multiline field starts at one line and grows. */
html textarea {
  field-sizing: content;
}
