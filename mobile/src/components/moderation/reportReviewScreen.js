import { REPORT_REASONS } from '@sevenish/domain/safety';

import ReportDecision from './components/reportDecision';
import { useReportDetailQuery } from '../../store/moderation';
import PersonDetails from '../people/components/personDetails';
import PersonPhotos from '../people/components/personPhotos';
import Card from '../ui/card';
import Header from '../ui/header';
import Hint from '../ui/hint';
import Missing from '../ui/missing';
import Note from '../ui/note';
import Pill from '../ui/pill';
import Row from '../ui/row';
import Screen from '../ui/screen';
import Section from '../ui/section';
import Stack from '../ui/stack';
import Text from '../ui/text';
import { formatSlot } from '../ui/when';

const STATUS_PILLS = {
  open: { label: 'Waiting', tone: 'waiting' },
  actioned: { label: 'Acted on', tone: 'danger' },
  dismissed: { label: 'Dismissed' },
};

const Evidence = ({ title, items, none, renderItem }) => (
  <Section title={title}>
    <Card gap={3}>
      {items.length > 0 ? items.map(renderItem) : <Text color="muted">{none}</Text>}
    </Card>
  </Section>
);

const ReportReviewScreen = ({ route }) => {
  const query = useReportDetailQuery(route.params.reportId);
  const report = query.data;
  if (!report) return <Missing title="Report" query={query} />;

  const { person, reason, status, text, createdAt } = report;
  const reporterName = report.reporterName ?? 'a deleted account';

  return (
    <Screen
      header={<Header title="Report" exit="back" />}
      footer={status === 'open' && <ReportDecision report={report} />}
    >
      <Stack gap={3}>
        <Row
          icon="flag"
          title={REPORT_REASONS[reason]}
          detail={`From ${reporterName}, ${formatSlot(createdAt)}`}
        >
          <Pill {...STATUS_PILLS[status]} />
        </Row>
        {Boolean(text) && <Note>{text}</Note>}
        {report.isSuspended && <Hint icon="pause">This member is suspended.</Hint>}
        {!person && <Hint>The reported account has been deleted.</Hint>}
      </Stack>
      <Evidence
        title="Kept messages"
        items={report.messages}
        none="There are no messages."
        renderItem={({ isFromReported, body, sentAt }, index) => (
          <Stack key={index}>
            <Text variant="tag" color={isFromReported ? 'danger' : 'muted'}>
              {isFromReported ? person?.displayName : reporterName} · {formatSlot(sentAt)}
            </Text>
            <Text isOwnWords>{body}</Text>
          </Stack>
        )}
      />
      <Evidence
        title="Other reports"
        items={report.otherReports}
        none="This is the only report about them."
        renderItem={(other) => (
          <Row
            key={other.id}
            title={REPORT_REASONS[other.reason]}
            detail={`${formatSlot(other.createdAt)}\n${other.text}`.trim()}
          >
            <Pill {...STATUS_PILLS[other.status]} />
          </Row>
        )}
      />
      {person && (
        <Card isBare>
          <PersonPhotos person={person} />
          <PersonDetails person={person} />
        </Card>
      )}
    </Screen>
  );
};

export default ReportReviewScreen;
