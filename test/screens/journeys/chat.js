import { fireEvent, screen } from '@testing-library/react-native';

import { expectHeading, expectText, goTo, happen, press, type } from '../support/member';
import { openApp } from '../support/openApp';
import { setConnected } from '../support/phone';
import { ANA, CHAT, chat, ME, meeting } from '../support/samples';

const openChat = async (documents) => {
  const app = await openApp({ documents });
  await goTo('Chats, 1 waiting', /^Ana, \d+ unread/);
  return app;
};

describe('a chat', () => {
  it('is marked as read, and leads to the meeting’s next step and the person', async () => {
    const app = await openChat({ ...chat(), ...meeting() });
    expect(app.sent('chats.markRead')).toEqual([{ personId: ANA.id }]);
    expectText('Your turn · pick a place');

    await press('About Ana');
    expectText('Ana likes early mornings.');
    await press('Following photo');
    expect(screen.getByLabelText('Ana, photo 2 of 2')).toBeOnTheScreen();
    await press('Back');
    expectHeading('Ana');
  });

  it('holds a message while offline, and sends it once on reconnecting', async () => {
    const app = await openChat(chat());
    const mine = async () =>
      (await app.stored(`${CHAT}/messages`)).filter(({ senderId }) => senderId === ME);

    await happen(() => setConnected(false));
    await type('Message', ' See you there ');
    await press('Send');
    expectText('No connection');
    expectText('Sending…');
    expect(await mine()).toEqual([]);

    await happen(() => setConnected(true));
    expectText('Sent');
    expect(await mine()).toMatchObject([{ body: 'See you there' }]);
  });

  it('opens on its latest page, and takes in earlier messages at the top', async () => {
    await openChat(chat(35));
    const list = screen.getByLabelText('Messages');
    expect(list.props.data).toHaveLength(30);

    await happen(() => fireEvent(list, 'endReached'));
    expect(list.props.data).toHaveLength(35);
  });
});
