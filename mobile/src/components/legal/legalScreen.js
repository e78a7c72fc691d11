import { useSelector } from 'react-redux';

import { LEGAL_PAGES } from './pages';
import { selectOperator } from '../../store/session';
import Header from '../ui/header';
import Screen from '../ui/screen';
import Section from '../ui/section';
import Text from '../ui/text';

const LegalScreen = ({ route }) => {
  const { page } = route.params;
  const { title, sections } = LEGAL_PAGES[Object.hasOwn(LEGAL_PAGES, page) ? page : 'support'];
  const operator = useSelector(selectOperator);

  return (
    <Screen header={<Header title={title} exit="back" />}>
      {sections(operator).map(([heading, text]) => (
        <Section key={heading} title={heading}>
          <Text selectable>{text}</Text>
        </Section>
      ))}
    </Screen>
  );
};

export default LegalScreen;
