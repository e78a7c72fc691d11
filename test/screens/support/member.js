import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

const FRAME = 20;
const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };

/** The screens and tabs on which a test has pressed or typed something. */
export const screensUsed = new Set();

const noteUseOf = (element) => {
  for (let part = element; part; part = part.parent) screensUsed.add(part.props.route?.name);
};

const views = () => screen.UNSAFE_queryAllByType('View');

// Jest lays nothing out, and a sheet shows only once it knows the screen's height.
const measured = new WeakSet();
const layOut = () =>
  views()
    .filter((view) => view.props.onLayout && !measured.has(view))
    .forEach((view) => {
      measured.add(view);
      view.props.onLayout(LAYOUT);
    });

// A browser forgives text outside a Text, and a phone does not.
const strayText = () =>
  views().flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

/** Makes something happen, and moves the fake clock on until the app has dealt with it. */
export const happen = async (event) => {
  await act(async () => void (await event?.()));
  for (let frame = 0; frame < 6; frame += 1) {
    await act(async () => {
      layOut();
      await jest.advanceTimersByTimeAsync(FRAME);
    });
  }
  expect(strayText()).toEqual([]);
};

export const press = async (name, role = 'button') => {
  const control = screen.getByRole(role, { name });
  noteUseOf(control);
  await userEvent.press(control);
  await happen();
};

export const type = async (label, text) => {
  const field = screen.getByLabelText(label);
  noteUseOf(field);
  await happen(() => fireEvent.changeText(field, text));
};

/** Opens a tab, and presses each of `rows` in turn. */
export const goTo = async (tab, ...rows) => {
  await press(new RegExp(`^${tab}\\b`), 'tab');
  for (const row of rows) await press(row);
};

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const expectNoText = (text) => expect(screen.queryByText(text)).not.toBeOnTheScreen();
export const expectHeading = (name) =>
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
