import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

/**
 * @param {import('@sevenish/backend/app/providers/interfaces.js').PushSender} push
 * @param {object} phone
 * @param {{ token: string, platform: string }} phone.device
 * @param {(body: string) => Promise<boolean>} phone.hasShown Whether these words have reached it.
 */
export const describePushSender = (push, { device, hasShown }) =>
  describe('a push sender', () => {
    const send = (body, devices) =>
      push.send(randomUUID(), 'photoApproved', {
        body,
        data: { kind: 'photoApproved', targetId: randomUUID() },
        devices,
      });

    it('reaches a phone, even when the member’s other one has a dead token', async () => {
      const body = 'Zoë’s test of Sevenish 🌻';
      await send(body, [{ ...device, token: 'dead' }, device]);
      assert.ok(await hasShown(body));
    });

    it('succeeds for a member with no phone', () => assert.doesNotReject(send('For nobody', [])));
  });
