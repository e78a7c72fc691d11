// A phone's browser that joins over plain HTTP is given no randomUUID.
const randomDigit = () => (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16);
crypto.randomUUID ??= () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, randomDigit);

export default location.host;
