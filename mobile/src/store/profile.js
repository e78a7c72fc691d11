import { action, api } from './api';
import { call } from './calls';
import { live, ownedBy } from './live';
import { thenAskForPush } from './push';
import { findPosition } from '../services/device/location';

export const {
  useProfileQuery,
  useOwnPlansQuery,
  useSaveAboutMutation,
  useSavePrivacyMutation,
  useSavePreferencesMutation,
  useLocateMutation,
  useSetNeighbourhoodMutation,
  useTickPlansMutation,
  useSaveCustomPlanMutation,
  useRemoveCustomPlanMutation,
  useFinishSetupMutation,
  useMarkActiveMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query(live((userId) => ({ document: `profiles/${userId}` }))),
    ownPlans: build.query(live((userId) => ({ collection: 'plans', where: [ownedBy(userId)] }))),

    saveAbout: build.mutation(action('profile.saveAbout')),
    savePrivacy: build.mutation(action('profile.savePrivacy')),
    savePreferences: build.mutation(action('profile.savePreferences')),
    locate: build.mutation({
      query: (options) => async (dispatch) =>
        dispatch(call('profile.setPosition', await findPosition(options))),
    }),
    setNeighbourhood: build.mutation(action('profile.setNeighbourhood')),
    tickPlans: build.mutation(action('profile.tickPlans')),
    saveCustomPlan: build.mutation(action('profile.saveCustomPlan')),
    removeCustomPlan: build.mutation(action('profile.removeCustomPlan')),
    finishSetup: build.mutation({ ...action('profile.finishSetup'), ...thenAskForPush }),
    markActive: build.mutation(action('profile.markActive')),
  }),
});
