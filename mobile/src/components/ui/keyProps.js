/** A phone's own focus system presses whatever is focused. */
export const keyProps = () => ({});
