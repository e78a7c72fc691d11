import { SECOND } from '@sevenish/domain/durations';
import { Refusal } from '@sevenish/domain/refusal';

const ANSWER_WITHIN = 15 * SECOND;

export const noAnswer = () =>
  new Refusal('noAnswer', 'We can’t reach Sevenish. Check your connection and try again.');

export const withDeadline = (work, wait = ANSWER_WITHIN, refusal = noAnswer) => {
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(() => reject(refusal()), wait);
  });
  return Promise.race([work, deadline]).finally(() => clearTimeout(timer));
};
