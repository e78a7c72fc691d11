/** With a real keyboard, Enter sends and Shift-Enter starts a new line. */
export const composerProps = (send) => ({
  rows: 1,
  onKeyPress: (event) => {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  },
});
