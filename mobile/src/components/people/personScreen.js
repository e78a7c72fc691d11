import PersonDetails from './components/personDetails';
import PersonHero from './components/personHero';
import { usePerson } from './hooks/usePerson';
import Missing from '../ui/missing';
import Screen from '../ui/screen';

const PersonScreen = ({ route }) => {
  const { person, query } = usePerson(route.params.personId);
  if (!person)
    return (
      <Missing title="Profile" query={query} message="This person isn’t available any more." />
    );

  return (
    <Screen layout="fullBleed">
      <PersonHero person={person} />
      <PersonDetails person={person} />
    </Screen>
  );
};

export default PersonScreen;
