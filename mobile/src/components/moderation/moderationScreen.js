import { useState } from 'react';

import GrantRoleForm from './components/grantRoleForm';
import LogItem from './components/logItem';
import PhotoItem from './components/photoItem';
import ReportItem from './components/reportItem';
import SuspendedItem from './components/suspendedItem';
import TeamItem from './components/teamItem';
import { useQueue } from './hooks/useQueue';
import Button from '../ui/button';
import EmptyState from '../ui/emptyState';
import Header from '../ui/header';
import IconButton from '../ui/iconButton';
import Inset from '../ui/inset';
import List from '../ui/list';
import Screen from '../ui/screen';
import Segments from '../ui/segments';

const LISTS = [
  { id: 'photos', label: 'Photos', Item: PhotoItem, empty: 'No photo is waiting.' },
  { id: 'reports', label: 'Reports', Item: ReportItem, empty: 'No report is waiting.' },
  { id: 'suspended', label: 'Suspended', Item: SuspendedItem, empty: 'Nobody is suspended.' },
  { id: 'team', label: 'Team', Item: TeamItem, header: <GrantRoleForm /> },
  { id: 'log', label: 'Log', Item: LogItem, empty: 'Nothing has been decided yet.' },
];

const ModerationScreen = () => {
  const [list, setList] = useState(LISTS[0]);
  const { query, items, counts, loadMore, refresh } = useQueue(list.id);

  return (
    <Screen
      layout="fixed"
      header={
        <Header title="Moderation" exit="back">
          <IconButton name="refresh" label="Refresh" onPress={refresh} />
        </Header>
      }
    >
      <Inset>
        <Segments
          segments={LISTS.map((one) => ({ ...one, count: counts[one.id] }))}
          current={list.id}
          onChange={(id) => setList(LISTS.find((one) => one.id === id))}
        />
      </Inset>
      <List
        key={list.id}
        query={query}
        sections={[{ data: items }]}
        header={list.header}
        onEndReached={loadMore}
        renderItem={(item) => <list.Item item={item} />}
        empty={
          <EmptyState icon="checkmark-done" title="All clear" message={list.empty}>
            <Button kind="tinted" label="Look again" onPress={refresh} />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default ModerationScreen;
