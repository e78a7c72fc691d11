/** react-native-web lets Space press only buttons, where a browser also ticks boxes with it. */
export const keyProps = ({ role, onPress, disabled }) => ({
  onKeyDown: (event) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  },
});
