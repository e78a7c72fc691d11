/** Runs in the page. Lists the controls that a thumb would miss, and the words that leave the screen. */
export const findLayoutFaults = () => {
  const inFront = (selector) =>
    [
      ...document.querySelectorAll(
        `main :is(${selector}):not([inert] *, [aria-hidden] *, [aria-hidden])`,
      ),
    ].filter((element) => element.checkVisibility());
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const tooSmall = inFront(
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]',
  ).filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < 44;
  });
  const cutOff = inFront('[dir=auto], button').filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
  });

  return [
    ...tooSmall.map((control) => `too small: ${nameOf(control)}`),
    ...cutOff.map((element) => `cut off: ${nameOf(element)}`),
  ];
};

/** Runs in the page. A phone's 200% text: titles grow less, and icons and the tab bar not at all. */
export const doubleText = () => {
  const unscaled =
    '[inert] *, [aria-hidden], [aria-hidden] *, [role=tablist][aria-label=Main] *, [data-doubled]';
  for (const element of document.querySelectorAll(
    `main :is([dir=auto], input, textarea):not(${unscaled})`,
  )) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = parseInt(fontSize) < 20 ? 2 : 1.3;
    element.dataset.doubled = '';
    element.style.fontSize = `calc(${scale} * ${fontSize})`;
    element.style.lineHeight = `calc(${scale} * ${lineHeight})`;
  }
};
