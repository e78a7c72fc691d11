import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { MINUTE } from '@sevenish/domain/durations';
import { pairIdOf } from '@sevenish/domain/pair';
import { Timestamp } from 'firebase-admin/firestore';

import { couple, FRIDAY } from './couple.js';
import { refused } from '../support/refusals.js';
import { START } from '../support/world.js';

const OPEN_TO_ALL = { messagePolicy: 'everyone' };

/** Ana has opened a chat with Ben. `write` stores her message, and gives back its trigger to run. */
const chatting = async () => {
  const people = await couple({ ben: OPEN_TO_ALL });
  const { world, ana, ben } = people;
  await ana.call('chats.open', { personId: ben.id });

  const conversationId = pairIdOf(ana.id, ben.id);
  const path = `conversations/${conversationId}`;
  let written = 0;
  const write = async (body, clientId = randomUUID()) => {
    written += 1;
    const sentAt = Timestamp.fromMillis(START + written);
    const { id: messageId } = await world.firestore
      .collection(`${path}/messages`)
      .add({ clientId, senderId: ana.id, body, sentAt, readAt: null });
    return () => world.functions.onMessageSent.run({ params: { conversationId, messageId } });
  };
  return {
    ...people,
    write,
    chat: () => world.read(path),
    thread: () => world.readAll(`${path}/messages`),
  };
};

describe('opening a chat', () => {
  it('needs an accepted invitation, unless the other takes messages from everyone', async () => {
    const { ana, ben } = await couple({ ana: OPEN_TO_ALL });
    await refused(ana.call('chats.open', { personId: ben.id }), 'forbidden', /Send an invitation/);
    await ben.call('chats.open', { personId: ana.id });
    await ana.call('chats.open', { personId: ben.id });
  });

  it('is refused to someone whom the other does not want to meet', async () => {
    const { ana, ben } = await couple({ ben: { ...OPEN_TO_ALL, minAge: 50 } });
    await refused(ana.call('chats.open', { personId: ben.id }), 'gone');
  });

  it('tells and shows nothing until someone writes', async () => {
    const { ben, news, chat } = await chatting();
    assert.deepEqual([(await chat()).updatedAt, news(ben)], [0, []]);
  });

  it('keeps the one thread when an invitation is accepted later', async () => {
    const { world, ana, ben } = await chatting();
    await world.say(ana, ben, 'Hello');
    const { meetingId } = await world.agree(ben, ana, { startsAt: FRIDAY });
    const chats = await world.readAll('conversations');
    assert.deepEqual(
      chats.map(({ invitationId, lastMessage, unread }) => [
        invitationId,
        lastMessage.body,
        unread,
      ]),
      [[meetingId, 'Hello', { [ben.id]: 1 }]],
    );
  });
});

describe('a message', () => {
  it('is counted and notified once when its trigger is delivered twice', async () => {
    const { ben, news, write, chat } = await chatting();
    const trigger = await write('Hello');
    await trigger();
    await trigger();
    assert.deepEqual([(await chat()).unread, news(ben)], [{ [ben.id]: 1 }, ['message']]);
  });

  it('stays the chat’s last when an earlier one’s trigger comes late', async () => {
    const { ben, write, chat } = await chatting();
    const triggers = [await write('First'), await write('Second')];
    for (const trigger of triggers.reverse()) await trigger();
    const { lastMessage, unread } = await chat();
    assert.deepEqual([lastMessage.body, unread], ['Second', { [ben.id]: 2 }]);
  });

  it('is kept and notified once when a retry writes it again, in any order of triggers', async () => {
    const { ben, news, write, chat, thread } = await chatting();
    const clientId = randomUUID();
    const [first, second] = [await write('Hello', clientId), await write('Hello', clientId)];
    await second();
    const third = await write('Hello', clientId);
    for (const trigger of [first, third, second]) await trigger();

    assert.deepEqual(
      (await thread()).map(({ sentAt }) => sentAt.toMillis()),
      [START + 1],
    );
    assert.deepEqual([(await chat()).unread, news(ben)], [{ [ben.id]: 1 }, ['message']]);
  });

  it('is marked read by its recipient alone, with its count and its notification', async () => {
    const { world, ana, ben, chat, thread } = await chatting();
    await world.say(ana, ben, 'Hello');
    await world.say(ben, ana, 'Hi');
    world.setTime(START + MINUTE);
    await ben.call('chats.markRead', { personId: ana.id });
    world.setTime(START + 2 * MINUTE);
    await ben.call('chats.markRead', { personId: ana.id });

    const readAtBy = (field, records) =>
      Object.fromEntries(records.map((one) => [one[field], one.readAt]));
    assert.deepEqual(readAtBy('body', await thread()), { Hello: START + MINUTE, Hi: null });
    assert.deepEqual(readAtBy('userId', await world.readAll('notifications')), {
      [ben.id]: START + MINUTE,
      [ana.id]: null,
    });
    assert.deepEqual((await chat()).unread, { [ben.id]: 0, [ana.id]: 1 });
  });

  it('raises no count and no notification when it was read before its trigger ran', async () => {
    const { ana, ben, news, write, chat } = await chatting();
    const trigger = await write('Hello');
    await ben.call('chats.markRead', { personId: ana.id });
    await trigger();
    const { lastMessage, unread } = await chat();
    assert.deepEqual([lastMessage.body, unread, news(ben)], ['Hello', { [ben.id]: 0 }, []]);
  });
});
