import { useNavigation } from '@react-navigation/native';

import Button from '../../ui/button';
import Stack from '../../ui/stack';
import { LEGAL_PAGES } from '../pages';

const LegalLinks = ({ pages }) => {
  const navigation = useNavigation();
  return (
    <Stack row wrap centred>
      {pages.map((page) => (
        <Button
          key={page}
          kind="link"
          isSmall
          label={LEGAL_PAGES[page].short}
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
    </Stack>
  );
};

export default LegalLinks;
