import App from '@sevenish/mobile/App';
import { registerRootComponent } from 'expo';
import { useState } from 'react';

import DevFrame from './panel/devFrame';
import { services } from './services';

const SevenishInDevelopment = () => {
  const [launches, setLaunches] = useState(0);
  return (
    <DevFrame onRestartApp={() => setLaunches(launches + 1)}>
      <App key={launches} services={services} />
    </DevFrame>
  );
};

registerRootComponent(SevenishInDevelopment);
