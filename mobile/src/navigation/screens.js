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

// "Contained" keeps a screen inside the app's own view, under the toasts and the dialog.
const AS_SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: colors.clear },
};

// Left to itself, iOS would show a page that is opened from a sheet as a system modal.
const asPage = ({ navigation, route }) => {
  const { routes } = navigation.getState();
  const index = routes.findIndex(({ key }) => key === route.key);
  const under = index < 0 ? routes : routes.slice(0, index);
  return under.some(({ name }) => SCREENS[name].options === AS_SHEET)
    ? { presentation: 'containedModal' }
    : {};
};

const page = (component, path) => ({ component, path, options: asPage });
const sheet = (component, path) => ({ component, path, options: AS_SHEET });

export const SCREENS = {
  Welcome: page(WelcomeScreen, 'welcome'),
  Underage: page(UnderageScreen, 'adults-only'),
  AgeGate: page(AgeGateScreen, 'birth-date'),
  Setup: page(SetupScreen, 'setup'),
  AccountMenu: sheet(AccountMenuSheet, 'account'),
  Suspended: page(SuspendedScreen, 'suspended'),
  Legal: page(LegalScreen, 'about/:page'),
  DeleteAccount: page(DeleteAccountScreen, 'delete-account'),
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
  Celebration: page(CelebrationScreen, 'meetings/:meetingId/confirmed'),
  EditProfile: page(EditProfileScreen, 'me/profile'),
  Plans: page(PlansScreen, 'me/plans'),
  CustomPlan: sheet(CustomPlanSheet, 'me/plans/own/:planId?'),
  Preferences: page(PreferencesScreen, 'me/preferences'),
  Premium: page(PremiumScreen, 'premium'),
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
