import { DAY, HOUR, MINUTE, SECOND } from './durations.js';

export const AGE = { min: 18, max: 110 };

/** In UTF-16 units, the only way that Firestore's rules can count. */
export const TEXT = {
  displayName: { min: 2, max: 30 },
  bio: { max: 300 },
  planTitle: { min: 3, max: 60 },
  planDescription: { max: 200 },
  note: { max: 140 },
  message: { min: 1, max: 1000 },
  report: { max: 500 },
};

export const CODE = {
  digits: 6,
  lifetime: 10 * MINUTE,
  resendAfter: 60 * SECOND,
  maxWrongTries: 5,
  lockFor: 15 * MINUTE,
};

export const PROFILE = {
  maxInterests: 10,
  maxCustomPlans: 3,
  locationFreshFor: HOUR,
  activityEvery: 15 * MINUTE,
};

export const PHOTO = {
  maxCount: 6,
  maxMegabytes: 8,
  maxMegapixels: 50,
  /** The longest side of each stored copy, in pixels. */
  sides: { large: 1440, small: 320 },
};

export const DISCOVER = {
  freeRadiusKm: 10,
  premiumRadiusKm: 50,
  pageSize: 20,
  skipFor: DAY,
};

export const INVITATION = {
  maxSlots: 3,
  maxDaysAhead: 30,
  lifetime: 7 * DAY,
  maxOpenForFree: 5,
  pauseAfterDecline: 7 * DAY,
};

export const MEETING = {
  endsAfter: 3 * HOUR,
  maxReschedules: 3,
  rescheduleNotice: 2 * HOUR,
  rescheduleAnswerBefore: HOUR,
  remindBefore: 3 * HOUR,
  nudgeBefore: DAY,
  clashWithin: 2 * HOUR,
};

export const REPORT = { keptMessages: 20 };

export const PAGE_SIZE = 20;
export const MAX_PEOPLE_PER_CALL = 40;

export const RATES = {
  contactCodesHourly: { max: 5, per: HOUR, what: 'codes' },
  contactCodesDaily: { max: 15, per: DAY, what: 'codes' },
  // A whole campus or mobile network can share one address.
  addressCodesHourly: { max: 60, per: HOUR, what: 'codes' },
  addressCodesDaily: { max: 300, per: DAY, what: 'codes' },
  invitations: { max: 40, per: DAY, what: 'invitations' },
  proposals: { max: 120, per: DAY, what: 'suggestions' },
  newChats: { max: 20, per: DAY, what: 'new chats' },
  uploads: { max: 40, per: DAY, what: 'photo uploads' },
  reports: { max: 20, per: DAY, what: 'reports' },
  locationChanges: { max: 30, per: DAY, what: 'changes of location' },
  receiptChecks: { max: 60, per: HOUR, what: 'purchase checks' },
  dataDownloads: { max: 5, per: DAY, what: 'downloads' },
};
