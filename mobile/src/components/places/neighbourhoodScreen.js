import metro from '@sevenish/domain/metro/area';
import neighbourhoods from '@sevenish/domain/metro/neighbourhoods';
import { useState } from 'react';

import { hasSearchWords, nearestFirst, searchNeighbourhoods } from './search';
import { useSetNeighbourhoodMutation } from '../../store/profile';
import EmptyState from '../ui/emptyState';
import Header from '../ui/header';
import { useClose } from '../ui/hooks/useClose';
import Inset from '../ui/inset';
import List from '../ui/list';
import Row from '../ui/row';
import Screen from '../ui/screen';
import SearchField from '../ui/searchField';

const NeighbourhoodScreen = () => {
  const close = useClose();
  const [typed, setTyped] = useState('');
  const [setNeighbourhood] = useSetNeighbourhoodMutation();
  const data = hasSearchWords(typed)
    ? searchNeighbourhoods(typed)
    : nearestFirst(neighbourhoods, metro.centre);
  const pick = (neighbourhoodId) => setNeighbourhood({ neighbourhoodId }).unwrap().then(close);

  return (
    <Screen layout="fixed" header={<Header title="Pick a neighbourhood" exit="close" />}>
      <Inset>
        <SearchField
          label="Search neighbourhoods and suburbs"
          value={typed}
          onChangeText={setTyped}
        />
      </Inset>
      <List
        sections={[{ data }]}
        renderItem={({ id, name }) => <Row icon="location" title={name} onPress={() => pick(id)} />}
        empty={
          <EmptyState
            icon="search"
            title="Nothing by that name"
            message={`Try a neighbourhood or suburb of ${metro.name} that is close to you.`}
          />
        }
      />
    </Screen>
  );
};

export default NeighbourhoodScreen;
