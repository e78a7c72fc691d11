import { REJECT_REASONS } from '@sevenish/domain/photos';
import { REPORT_REASONS } from '@sevenish/domain/safety';

import Card from '../../ui/card';
import Row from '../../ui/row';
import { formatSlot } from '../../ui/when';

const DECISIONS = {
  photoApproved: 'approved a photo of',
  photoRejected: 'rejected a photo of',
  reportActioned: 'acted on a report about',
  reportDismissed: 'dismissed a report about',
  suspended: 'suspended',
  lifted: 'lifted the suspension of',
  roleGranted: 'gave the moderator role to',
  roleRevoked: 'took the moderator role from',
};

const LogItem = ({ item: { moderatorName, decision, subjectName, reason, createdAt } }) => (
  <Card>
    <Row
      title={`${moderatorName ?? 'A former moderator'} ${DECISIONS[decision]} ${subjectName ?? 'an account with no name'}`}
      detail={[formatSlot(createdAt), REJECT_REASONS[reason] ?? REPORT_REASONS[reason]]
        .filter(Boolean)
        .join('\n')}
    />
  </Card>
);

export default LogItem;
