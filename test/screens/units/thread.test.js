import {
  THREAD_PAGE,
  withDelivered,
  withEarlier,
  withLatest,
} from '@sevenish/mobile/src/store/thread';

const messageAt = (sentAt) => ({
  id: `stored ${sentAt}`,
  clientId: `typed ${sentAt}`,
  senderId: 'ana',
  sentAt,
  readAt: null,
});
const downFrom = (newest, count) => Array.from({ length: count }, (_, index) => newest - index);
const pageUpTo = (newest, count = THREAD_PAGE) => downFrom(newest, count).map(messageAt);
const timesIn = ({ messages }) => messages.map(({ sentAt }) => sentAt);

describe('a thread', () => {
  it('has earlier messages only while its pages come full', () => {
    const opened = withLatest(undefined, pageUpTo(100));
    expect(opened.hasEarlier).toBe(true);
    expect(withEarlier(opened, pageUpTo(71)).hasEarlier).toBe(true);
    expect(withEarlier(opened, pageUpTo(71, 5)).hasEarlier).toBe(false);
    expect(withLatest(undefined, pageUpTo(5, 5)).hasEarlier).toBe(false);
  });

  it('keeps the pages that were scrolled back to when a message arrives', () => {
    const whole = withEarlier(withLatest(undefined, pageUpTo(40)), pageUpTo(11, 11));
    const thread = withLatest(whole, pageUpTo(41));
    expect(timesIn(thread)).toEqual(downFrom(41, 41));
    expect(thread.hasEarlier).toBe(false);
  });

  it('starts again from the latest page rather than hide a gap', () => {
    const thread = withLatest(withLatest(undefined, pageUpTo(5, 5)), pageUpTo(100));
    expect(timesIn(thread)).toEqual(downFrom(100, THREAD_PAGE));
    expect(thread.hasEarlier).toBe(true);
  });

  it('takes in a read receipt, and an overlapping earlier page does not undo it', () => {
    const read = pageUpTo(100).map((message) => ({ ...message, readAt: 200 }));
    const thread = withEarlier(
      withLatest(withLatest(undefined, pageUpTo(100)), read),
      pageUpTo(71),
    );
    expect(thread.messages.slice(0, THREAD_PAGE)).toEqual(read);
  });

  it('shows a delivered message once, whether the server’s copy comes before or after', () => {
    const delivered = withDelivered(withLatest(undefined, pageUpTo(1, 1)), messageAt(3));
    expect(timesIn(withLatest(delivered, pageUpTo(2, 2)))).toEqual([null, 2, 1]);

    const confirmed = withLatest(delivered, pageUpTo(3, 3));
    expect(timesIn(confirmed)).toEqual([3, 2, 1]);
    expect(timesIn(withDelivered(confirmed, messageAt(3)))).toEqual([3, 2, 1]);
  });

  it('keeps the first copy of a message sent twice, and another sender’s with the same id', () => {
    const repeat = { ...messageAt(2), clientId: 'typed 1' };
    const bens = { ...messageAt(3), clientId: 'typed 1', senderId: 'ben' };
    expect(timesIn(withLatest(undefined, [bens, repeat, messageAt(1)]))).toEqual([3, 1]);
  });
});
