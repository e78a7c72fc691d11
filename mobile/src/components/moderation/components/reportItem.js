import { useNavigation } from '@react-navigation/native';
import { REPORT_REASONS } from '@sevenish/domain/safety';

import Card from '../../ui/card';
import { useNow } from '../../ui/hooks/useNow';
import Pill from '../../ui/pill';
import Row from '../../ui/row';
import { formatPast } from '../../ui/when';

const ReportItem = ({ item: { id, displayName, reason, text, createdAt } }) => {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Card>
      <Row
        icon="flag"
        title={displayName ?? 'A deleted account'}
        detail={[formatPast(createdAt, now), text].filter(Boolean).join(' · ')}
        detailLines={2}
        onPress={() => navigation.navigate('ReportReview', { reportId: id })}
      >
        <Pill label={REPORT_REASONS[reason]} tone={reason === 'underage' ? 'danger' : 'waiting'} />
      </Row>
    </Card>
  );
};

export default ReportItem;
