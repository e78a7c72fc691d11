import MainTabs from './mainTabs';
import AgeGateScreen from '../components/auth/ageGateScreen';
import SuspendedScreen from '../components/auth/suspendedScreen';
import UnderageScreen from '../components/auth/underageScreen';
import WelcomeScreen from '../components/auth/welcomeScreen';
import ChatScreen from '../components/chat/chatScreen';
import RadiusSheet from '../components/discover/radiusSheet';
import InvitationScreen from '../components/invitations/invitationScreen';
import InviteSheet from '../components/invitations/inviteSheet';
import ProposeDaySheet from '../components/invitations/proposeDaySheet';
import LegalScreen from '../components/legal/legalScreen';
import CelebrationScreen from '../components/meetings/celebrationScreen';
import MeetingScreen from '../components/meetings/meetingScreen';
import RescheduleSheet from '../components/meetings/rescheduleSheet';
import ModerationScreen from '../components/moderation/moderationScreen';
import RejectPhotoSheet from '../components/moderation/rejectPhotoSheet';
import ReportReviewScreen from '../components/moderation/reportReviewScreen';
import SuspendSheet from '../components/moderation/suspendSheet';
import ActivityScreen from '../components/notifications/activityScreen';
import PersonScreen from '../components/people/personScreen';
import PhotoMenuSheet from '../components/photos/photoMenuSheet';
import NeighbourhoodScreen from '../components/places/neighbourhoodScreen';
import PlacePickerScreen from '../components/places/placePickerScreen';
import CustomPlanSheet from '../components/plans/customPlanSheet';
import PlansScreen from '../components/plans/plansScreen';
import PremiumScreen from '../components/premium/premiumScreen';
import EditProfileScreen from '../components/profile/editProfileScreen';
import PreferencesScreen from '../components/profile/preferencesScreen';
import SetupScreen from '../components/profile/setupScreen';
import BlockedScreen from '../components/safety/blockedScreen';
import PersonMenuSheet from '../components/safety/personMenuSheet';
import ReportSheet from '../components/safety/reportSheet';
import AccountMenuSheet from '../components/settings/accountMenuSheet';
import DeleteAccountScreen from '../components/settings/deleteAccountScreen';
import NotificationSettingsScreen from '../components/settings/notificationSettingsScreen';
import SettingsScreen from '../components/settings/settingsScreen';
import { colors } from '../theme';

const page = (component, path) => ({ component, path });

const sheet = (component, path) => ({
  component,
  path,
  // "Contained" keeps it inside the app's own view, under the toasts and the dialog.
  options: {
    presentation: 'containedTransparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: colors.clear },
  },
});

/** A page that a sheet can open. On iOS a plain page would slide in behind the sheet. */
const cover = (component, path) => ({
  component,
  path,
  options: { presentation: 'containedModal' },
});

export const SCREENS = {
  Welcome: page(WelcomeScreen, 'welcome'),
  Underage: page(UnderageScreen, 'adults-only'),
  AgeGate: page(AgeGateScreen, 'birth-date'),
  Setup: page(SetupScreen, 'setup'),
  AccountMenu: sheet(AccountMenuSheet, 'account'),
  Suspended: page(SuspendedScreen, 'suspended'),
  Legal: cover(LegalScreen, 'about/:page'),
  DeleteAccount: cover(DeleteAccountScreen, 'delete-account'),
  Neighbourhood: page(NeighbourhoodScreen, 'me/neighbourhood'),
  PhotoMenu: sheet(PhotoMenuSheet, 'me/photos/:photoId'),

  Tabs: page(MainTabs, ''),
  Radius: sheet(RadiusSheet, 'radius'),
  Activity: page(ActivityScreen, 'activity'),
  Person: page(PersonScreen, 'people/:personId'),
  PersonMenu: sheet(PersonMenuSheet, 'people/:personId/menu'),
  Report: sheet(ReportSheet, 'people/:personId/report'),
  Invite: sheet(InviteSheet, 'people/:personId/invite/:planId?'),
  Invitation: page(InvitationScreen, 'invitations/:invitationId'),
  ProposeDay: sheet(ProposeDaySheet, 'invitations/:invitationId/answer/:proposalId'),
  Chat: page(ChatScreen, 'chats/:personId'),
  Meeting: page(MeetingScreen, 'meetings/:meetingId'),
  PlacePicker: page(PlacePickerScreen, 'meetings/:meetingId/place'),
  Reschedule: sheet(RescheduleSheet, 'meetings/:meetingId/reschedule/:proposalId?'),
  Celebration: cover(CelebrationScreen, 'meetings/:meetingId/confirmed'),
  EditProfile: page(EditProfileScreen, 'me/profile'),
  Plans: page(PlansScreen, 'me/plans'),
  CustomPlan: sheet(CustomPlanSheet, 'me/plans/own/:planId?'),
  Preferences: page(PreferencesScreen, 'me/preferences'),
  Premium: cover(PremiumScreen, 'premium'),
  Settings: page(SettingsScreen, 'settings'),
  NotificationSettings: page(NotificationSettingsScreen, 'settings/notifications'),
  Blocked: page(BlockedScreen, 'settings/blocked'),

  Moderation: page(ModerationScreen, 'moderation'),
  ReportReview: page(ReportReviewScreen, 'moderation/reports/:reportId'),
  RejectPhoto: sheet(RejectPhotoSheet, 'moderation/photos/:photoId'),
  Suspend: sheet(SuspendSheet, 'moderation/suspend/:personId'),
};

// prettier-ignore
const MEMBER = [
  'Tabs', 'Radius', 'Activity', 'Person', 'PersonMenu', 'Report', 'Invite', 'Invitation', 'ProposeDay',
  'Chat', 'Meeting', 'PlacePicker', 'Reschedule', 'Celebration', 'EditProfile', 'Neighbourhood',
  'PhotoMenu', 'Plans', 'CustomPlan', 'Preferences', 'Premium', 'Settings', 'NotificationSettings',
  'Blocked', 'Legal', 'DeleteAccount',
];

/** The screens that exist at each stage of an account. It opens on the first. */
export const STAGES = {
  signedOut: ['Welcome', 'Legal'],
  underage: ['Underage'],
  newcomer: ['AgeGate', 'AccountMenu', 'DeleteAccount'],
  adult: ['Setup', 'Neighbourhood', 'PhotoMenu', 'AccountMenu', 'DeleteAccount'],
  suspended: ['Suspended', 'DeleteAccount'],
  member: MEMBER,
  moderator: [...MEMBER, 'Moderation', 'ReportReview', 'RejectPhoto', 'Suspend'],
};
