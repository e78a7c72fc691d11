import { checkInterfaces } from '@sevenish/domain/interfaces';

/**
 * Each method rejects when it fails, and gives up within a few seconds, because a member is waiting.
 * test/contracts holds the test that an implementation must pass.
 *
 * @typedef {object} Mail
 * @property {(mail: { to: string, subject: string, text: string }) => Promise<void>} send
 *
 * @typedef {object} Sms
 * @property {(sms: { to: string, text: string }) => Promise<void>} send `to` is in E.164.
 *
 * @typedef {object} MediaStore
 * @property {(key: string, file: Buffer) => Promise<void>} put The file is always a JPEG.
 * @property {(key: string) => Promise<string>} getUrl Good for a day or more; answers 404 once removed.
 * @property {(key: string) => Promise<void>} remove Also succeeds when there is no such file.
 *
 * @typedef {object} PushPayload
 * @property {string} body
 * @property {{ kind: string, targetId: string }} data For the app, when the member taps.
 * @property {{ token: string, platform: string }[]} devices Can be empty, or hold a dead token.
 *
 * @typedef {object} PushSender
 * @property {(userId: string, type: string, payload: PushPayload) => Promise<void>} send
 *
 * @typedef {object} Purchase
 * @property {string} purchaseId The same through every renewal.
 * @property {?string} accountId The user id that the app gave the store. Null if bought outside it.
 * @property {number} expiresAt As the store sees it now: in the past after a refund.
 *
 * @typedef {object} ReceiptCheck
 * @property {(receipt: string) => Promise<?Purchase>} verify Null when the store does not know it.
 *
 * @typedef {{ mail?: Mail, sms?: Sms, mediaStore?: MediaStore, push?: PushSender, receiptCheck?: ReceiptCheck }} Providers
 */
const INTERFACES = {
  mail: {
    methods: ['send'],
    absent: 'Signing in by e-mail is not available. Use your phone number.',
  },
  sms: {
    methods: ['send'],
    absent: 'Signing in by text is not available. Use your e-mail address.',
  },
  mediaStore: { methods: ['put', 'getUrl', 'remove'], absent: 'Photos are not available yet.' },
  push: { methods: ['send'], absent: 'Push notifications are not available yet.' },
  receiptCheck: { methods: ['verify'], absent: 'Premium is not available yet.' },
};

/** @param {Providers} providers */
export const checkProviders = (providers) => checkInterfaces(INTERFACES, providers);
