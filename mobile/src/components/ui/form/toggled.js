export const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
