import {
  grantRoleInput,
  pageInput,
  rejectPhotoInput,
  reportDecisionInput,
  reportRef,
  suspendInput,
} from '@sevenish/domain/moderation';
import { personInput } from '@sevenish/domain/pair';
import { photoRef } from '@sevenish/domain/photos';

import { noInput } from './input.js';
import { countWaiting, listDecisions } from '../services/moderation/overview.js';
import { approvePhoto, listWaitingPhotos, rejectPhoto } from '../services/moderation/photoQueue.js';
import { decideReport, getReport, listWaitingReports } from '../services/moderation/reportQueue.js';
import { grantRole, listModerators, revokeRole } from '../services/moderation/roles.js';
import { liftSuspension, listSuspended, suspend } from '../services/moderation/suspension.js';

export default {
  actions: {
    counts: { access: 'moderator', input: noInput, run: countWaiting },
    photos: { access: 'moderator', input: pageInput, run: listWaitingPhotos },
    approvePhoto: { access: 'moderator', input: photoRef, transaction: approvePhoto },
    rejectPhoto: { access: 'moderator', input: rejectPhotoInput, transaction: rejectPhoto },
    reports: { access: 'moderator', input: pageInput, run: listWaitingReports },
    report: { access: 'moderator', input: reportRef, run: getReport },
    decideReport: { access: 'moderator', input: reportDecisionInput, transaction: decideReport },
    suspended: { access: 'moderator', input: pageInput, run: listSuspended },
    suspend: { access: 'moderator', input: suspendInput, transaction: suspend },
    lift: { access: 'moderator', input: personInput, transaction: liftSuspension },
    team: { access: 'moderator', input: pageInput, run: listModerators },
    grantRole: { access: 'moderator', input: grantRoleInput, run: grantRole },
    revokeRole: { access: 'moderator', input: personInput, transaction: revokeRole },
    log: { access: 'moderator', input: pageInput, run: listDecisions },
  },
};
