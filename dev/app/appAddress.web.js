export default location.host;
