import { registerRootComponent } from 'expo';

import App from './App';
import { billing } from './operator';
import env from './src/env';
import { startCrashReports } from './src/services/crashReports';
import { createServices } from './src/services/createServices';
import { createExpoPush } from './src/services/expoPush';
import { createFirebase } from './src/services/firebase';

const services = createServices({
  reportCrash: startCrashReports(env.sentryDsn),
  firebase: createFirebase(env.firebase),
  push: createExpoPush(),
  operator: env.operator,
  billing,
});

const Sevenish = () => <App services={services} />;

registerRootComponent(Sevenish);
