import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { expectText, happen } from '../support/member';

jest.mock('@sevenish/mobile/src/env', () => ({
  firebase: { apiKey: 'key', projectId: 'demo-sevenish' },
  operator: {},
}));

describe('the production entry', () => {
  it('starts with the real services, and opens on Welcome', async () => {
    const register = jest.spyOn(AppRegistry, 'registerComponent');
    require('@sevenish/mobile');
    const Sevenish = register.mock.lastCall[1]();

    render(<Sevenish />);
    await happen();
    expectText('Send me a code');
  });
});
