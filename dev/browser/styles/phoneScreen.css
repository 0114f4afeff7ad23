html,
body,
#root {
  height: 100%;
  margin: 0;
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
  /* Unlike `hidden`, this also stops focus from scrolling the screen towards a closed sheet. */
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* The app draws its own focus border around a field. */
input,
textarea {
  outline: none;
}
