import { customPlanInput, customPlanRef, tickedPlansInput } from '@sevenish/domain/plans';
import { preferencesInput } from '@sevenish/domain/preferences';
import {
  aboutInput,
  neighbourhoodInput,
  positionInput,
  privacyInput,
} from '@sevenish/domain/profile';

import { noInput } from './input.js';
import { setNeighbourhood, setPosition } from '../services/location.js';
import { removeCustomPlan, saveCustomPlan, tickPlans } from '../services/plans.js';
import { finishSetup, markActive, updateProfile } from '../services/profile.js';

export default {
  actions: {
    saveAbout: { access: 'adult', input: aboutInput, transaction: updateProfile },
    savePrivacy: { access: 'adult', input: privacyInput, transaction: updateProfile },
    savePreferences: { access: 'adult', input: preferencesInput, transaction: updateProfile },
    setPosition: { access: 'adult', input: positionInput, transaction: setPosition },
    setNeighbourhood: { access: 'adult', input: neighbourhoodInput, transaction: setNeighbourhood },
    tickPlans: { access: 'adult', input: tickedPlansInput, transaction: tickPlans },
    saveCustomPlan: { access: 'member', input: customPlanInput, transaction: saveCustomPlan },
    removeCustomPlan: { access: 'member', input: customPlanRef, transaction: removeCustomPlan },
    finishSetup: { access: 'adult', input: noInput, transaction: finishSetup },
    markActive: { access: 'member', input: noInput, transaction: markActive },
  },
};
