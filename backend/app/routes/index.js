import account from './accountRoutes.js';
import chats from './chatRoutes.js';
import discover from './discoverRoutes.js';
import invitations from './invitationRoutes.js';
import meetings from './meetingRoutes.js';
import moderation from './moderationRoutes.js';
import notifications from './notificationRoutes.js';
import photos from './photoRoutes.js';
import premium from './premiumRoutes.js';
import profile from './profileRoutes.js';
import safety from './safetyRoutes.js';

export { default as signInActions } from './signInRoutes.js';

/** One callable function for each feature, so that few processes ever start cold. */
export const features = {
  account,
  profile,
  photos,
  discover,
  invitations,
  meetings,
  chats,
  notifications,
  premium,
  safety,
  moderation,
};
