export const PROJECT_ID = 'demo-sevenish';

const PORTS = {
  app: 8081,
  standIns: 8082,
  firestore: 8080,
  auth: 9099,
  functions: 5001,
  // The Firebase CLI opens these too.
  firestoreSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  inspector: 9229,
};

/** Tests and benchmarks shift every port by one offset, so they can run beside `npm run dev`. */
export const portsAt = (offset) =>
  Object.fromEntries(Object.entries(PORTS).map(([name, port]) => [name, port + offset]));

export const portsOfAppOn = (appPort) => portsAt(appPort - PORTS.app);
